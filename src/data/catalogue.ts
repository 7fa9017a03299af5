import { onlineManager, queryOptions } from "@tanstack/react-query";

import { isEntitled } from "./entitlement";
import { ApiError, NetworkError } from "./errors";
import { getLesson, listUnits, type LessonResponse } from "./generated";
import { entitlementQuery } from "./learner";
import { cacheLesson, readCachedLesson, readLessonFile } from "./lessonFiles";
import { queryClient } from "./queryClient";

/** Offline, a query first tries the downloads; if that fails, its retry pauses until reconnection. */
export const DOWNLOAD_FIRST_OPTIONS = {
  networkMode: "offlineFirst",
  retry: () => !onlineManager.isOnline(),
  retryDelay: 0,
} as const;

export const unitsQuery = queryOptions({
  queryKey: ["units"],
  queryFn: ({ signal }) => listUnits({ signal }),
});

export async function fetchLesson(lessonId: string, signal: AbortSignal): Promise<LessonResponse> {
  if (!onlineManager.isOnline()) throw new NetworkError();
  return getLesson({ path: { lesson_id: lessonId }, signal });
}

/** Prefers a current download, so that a weak signal delays nothing. A locked one is never read. */
export async function loadLesson(lessonId: string, signal: AbortSignal): Promise<LessonResponse> {
  const summary = queryClient
    .getQueryData(unitsQuery.queryKey)
    ?.flatMap(({ lessons }) => lessons)
    .find(({ id }) => id === lessonId);
  const entitlement = queryClient.getQueryData(entitlementQuery.queryKey);
  const isOpen = summary && (!summary.requiresSubscription || isEntitled(entitlement, Date.now()));
  const downloadedLesson = isOpen ? await readLessonFile(lessonId) : null;
  if (downloadedLesson && downloadedLesson.contentVersion === summary?.contentVersion)
    return downloadedLesson;
  try {
    const lesson = await fetchLesson(lessonId, signal);
    void cacheLesson(lesson);
    return lesson;
  } catch (error) {
    const isRefused = error instanceof ApiError && error.status < 500;
    if (isRefused || !isOpen) throw error;
    const storedLesson = downloadedLesson ?? (await readCachedLesson(lessonId));
    if (!storedLesson) throw error;
    return storedLesson;
  }
}

export function createLessonQuery(lessonId: string) {
  return queryOptions({
    queryKey: ["lesson", lessonId],
    queryFn: ({ signal }) => loadLesson(lessonId, signal),
    ...DOWNLOAD_FIRST_OPTIONS,
  });
}
