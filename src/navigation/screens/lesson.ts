import { LessonScreen } from "@/components/lesson-player/LessonScreen";

export const lessonScreens = {
  Lesson: LessonScreen,
};
