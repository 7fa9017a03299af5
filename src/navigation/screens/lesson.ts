import { LessonScreen } from "@/components/lesson-player/LessonScreen";
import { SpeakingRoundScreen } from "@/components/speaking/SpeakingRoundScreen";

/** iOS 26 swipes back from anywhere on the screen, which a thumb on the record button can trigger. */
const options = { gestureEnabled: false };

export const lessonScreens = {
  Lesson: { screen: LessonScreen, options },
  SpeakingRound: { screen: SpeakingRoundScreen, options },
};
