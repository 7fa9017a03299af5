import { useNavigation } from "@react-navigation/native";

import { findFirstUnfinishedLesson, type LessonLocation } from "@/data/course";
import { showToast } from "@/stores/toast";

/** Returns the handler of a tap on a lesson: it opens the lesson, or explains its lock. */
export function useOpenLesson(): (location: LessonLocation) => void {
  const navigation = useNavigation();
  return ({ unit, lesson }) => {
    if (lesson.status === "locked") navigation.navigate("Paywall", { lessonId: lesson.id });
    else if (lesson.status === "not_reached")
      showToast(`Finish “${findFirstUnfinishedLesson(unit)?.title}” first.`);
    else navigation.navigate("Lesson", { lessonId: lesson.id });
  };
}
