import { queryOptions } from "@tanstack/react-query";

import { getLesson, listUnits } from "./generated";

export const unitsQuery = queryOptions({
  queryKey: ["units"],
  queryFn: ({ signal }) => listUnits({ signal }),
});

export function createLessonQuery(lessonId: string) {
  return queryOptions({
    queryKey: ["lesson", lessonId],
    queryFn: ({ signal }) => getLesson({ path: { lesson_id: lessonId }, signal }),
  });
}
