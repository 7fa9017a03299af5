import { queryOptions } from "@tanstack/react-query";

import { getAttempt, retryAttempt, type AttemptResponse } from "./generated";
import { progressQuery } from "./learner";
import { queryClient } from "./queryClient";

/** The result normally arrives on the WebSocket first; polling covers a socket that is down. */
const POLL_MILLISECONDS = 1000;

export function createAttemptQuery(attemptId: string) {
  return queryOptions({
    queryKey: ["attempt", attemptId],
    queryFn: ({ signal }) => getAttempt({ path: { attempt_id: attemptId }, signal }),
    refetchInterval: ({ state }) => state.data?.status === "analysing" && POLL_MILLISECONDS,
  });
}

/** Caches an attempt, unless its result has overtaken the reply that says it is being analysed. */
export function cacheAttempt(attempt: AttemptResponse): void {
  queryClient.setQueryData(createAttemptQuery(attempt.id).queryKey, (cachedAttempt) =>
    attempt.status === "analysing" && cachedAttempt?.status === "done" ? cachedAttempt : attempt,
  );
  if (attempt.status === "done" && attempt.stepId !== null) {
    void queryClient.invalidateQueries(progressQuery);
  }
}

export async function reanalyseAttempt(attemptId: string): Promise<void> {
  cacheAttempt(await retryAttempt({ path: { attempt_id: attemptId } }));
}
