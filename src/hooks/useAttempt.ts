import { useMutation, useQuery } from "@tanstack/react-query";

import { createAttemptQuery, reanalyseAttempt } from "@/data/attempts";
import { describeError, hasStatus } from "@/data/errors";
import type { AttemptResponse } from "@/data/generated";
import { attemptOperation } from "@/data/operations/attempts";
import { useIsOnline } from "@/stores/connection";
import { useOutboxStore } from "@/stores/outbox/items";
import { retryWrite } from "@/stores/outbox/outbox";

const OFFLINE_MESSAGE = "You're offline — recording saved, will analyse when connected";
const OFFLINE_TYPED_MESSAGE = "You're offline — answer saved, will check when connected";
const BUSY_MESSAGE = "Feedback busy, try again shortly";

export type AttemptState =
  | { status: "analysing" }
  | { status: "offline"; message: string; typedText: string | null }
  | { status: "rate_limited" | "failed"; message: string; retry: () => void }
  /** The audio cannot be analysed, so only a new recording helps. */
  | { status: "unreadable" }
  | { status: "done"; attempt: AttemptResponse };

function describeFailure(error: unknown, retry: () => void): AttemptState {
  return hasStatus(error, 429)
    ? { status: "rate_limited", message: BUSY_MESSAGE, retry }
    : { status: "failed", message: describeError(error), retry };
}

/** Follows an attempt from the outbox, through analysis, to its result. */
export function useAttempt(attemptId: string): AttemptState {
  const isOnline = useIsOnline();
  const queuedItem = useOutboxStore(({ items }) => items.find(({ id }) => id === attemptId));
  const deliveryError = useOutboxStore((state) => state.deliveryError);
  const query = useQuery({ ...createAttemptQuery(attemptId), enabled: !queuedItem });
  const reanalysis = useMutation({ mutationFn: () => reanalyseAttempt(attemptId) });
  const attempt = query.data;

  if (attempt?.status === "done") return { status: "done", attempt };
  if (!isOnline) {
    const typedText =
      attemptOperation.schema.safeParse(queuedItem?.payload).data?.request.typedText ?? null;
    const message = typedText === null ? OFFLINE_MESSAGE : OFFLINE_TYPED_MESSAGE;
    return { status: "offline", message, typedText };
  }
  if (queuedItem) {
    const retry = () => void retryWrite(attemptId);
    if (queuedItem.rejection !== null)
      return { status: "failed", message: queuedItem.rejection, retry };
    return deliveryError ? describeFailure(deliveryError, retry) : { status: "analysing" };
  }
  if (attempt?.status === "failed" && !reanalysis.isPending) {
    if (attempt.failureReason !== "analysis_failed") return { status: "unreadable" };
    return describeFailure(reanalysis.error, () => reanalysis.mutate());
  }
  if (query.error) return describeFailure(query.error, () => void query.refetch());
  return { status: "analysing" };
}
