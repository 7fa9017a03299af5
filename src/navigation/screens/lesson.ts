import { LessonScreen } from "@/components/lesson-player/LessonScreen";
import { SpeakingRoundScreen } from "@/components/speaking/SpeakingRoundScreen";

export const lessonScreens = {
  Lesson: LessonScreen,
  SpeakingRound: SpeakingRoundScreen,
};
