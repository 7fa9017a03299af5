import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { createSessionQuery, sendTurn } from "@/data/conversations";
import { hasStatus, isPaymentRequired } from "@/data/errors";
import type { SessionResponse } from "@/data/generated";
import { entitlementQuery } from "@/data/learner";
import { queryClient } from "@/data/queryClient";
import { appendToDraft, updateDraft, useDraft, type UnsentTurn } from "@/stores/conversationDrafts";

export type TurnSender = ReturnType<typeof useTurnSender>;

export function useTurnSender(session: SessionResponse) {
  const draft = useDraft(session.id);
  // If the reply to a send was lost, the turn can be in the session already.
  const isDelivered = session.turns.some(({ id }) => id === draft.unsentTurn?.id);
  const unsentTurn = isDelivered ? null : draft.unsentTurn;
  const mutation = useMutation({
    mutationFn: (turn: UnsentTurn) => sendTurn(session.id, turn),
    onSuccess: () => updateDraft(session.id, { unsentTurn: null }),
    onError(error) {
      if (hasStatus(error, 409)) void queryClient.invalidateQueries(createSessionQuery(session.id));
      if (isPaymentRequired(error)) void queryClient.invalidateQueries(entitlementQuery);
    },
  });

  return {
    unsentTurn,
    isSending: mutation.isPending,
    error: mutation.error,
    sendText(jp: string) {
      const turn = { id: randomUUID(), jp, attemptId: draft.attemptId };
      updateDraft(session.id, { text: "", attemptId: null, unsentTurn: turn });
      mutation.mutate(turn);
    },
    retryTurn: (turn: UnsentTurn) => mutation.mutate(turn),
    editTurn({ jp, attemptId }: UnsentTurn) {
      appendToDraft(session.id, jp, attemptId);
      updateDraft(session.id, { unsentTurn: null });
    },
  };
}
