import { useQuery } from "@tanstack/react-query";

import { createLessonQuery } from "@/data/catalogue";
import { combineQueries } from "@/data/queryState";
import { createLessonKanjiQuery } from "@/data/reviews";
import { useDueCards } from "@/hooks/useDueCards";

import type { DrillSource } from "./drillItems";

/** The query of a lesson's words, or without `lessonId` that of the due cards. */
export function useDrillSource(lessonId: string | undefined) {
  const enabled = lessonId !== undefined;
  const dueQuery = useDueCards();
  const lessonQuery = useQuery({ ...createLessonQuery(lessonId ?? ""), enabled });
  const kanjiQuery = useQuery({ ...createLessonKanjiQuery(lessonId ?? ""), enabled });
  const lesson = lessonQuery.data;
  const due = dueQuery.data;
  const data: DrillSource | undefined = enabled
    ? lesson && { items: lesson.vocabulary, kanji: kanjiQuery.data ?? [], lesson }
    : due && { items: due.dueCards, kanji: due.kanji, lesson: null };
  return combineQueries([enabled ? lessonQuery : dueQuery], data);
}
