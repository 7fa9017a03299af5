import { z } from "zod";
import { create } from "zustand";

import { createStoredValue } from "@/storage/storedValue";

import { markAttemptRead, useUnreadAttemptsStore } from "./attempts";
import { discardWrite } from "./outbox/outbox";

const unsentTurnSchema = z.object({
  id: z.string(),
  jp: z.string(),
  attemptId: z.string().nullable(),
});

const draftSchema = z.object({
  text: z.string(),
  /** The recording that `text` was transcribed from. */
  attemptId: z.string().nullable(),
  /** Kept until the server confirms it, so that Retry sends the same id, also after a restart. */
  unsentTurn: unsentTurnSchema.nullable(),
});

export type UnsentTurn = z.infer<typeof unsentTurnSchema>;
type Draft = z.infer<typeof draftSchema>;

const EMPTY_DRAFT: Draft = { text: "", attemptId: null, unsentTurn: null };
const storedDrafts = createStoredValue("conversationDrafts", z.record(z.string(), draftSchema));

/** By session id. */
const useDraftsStore = create<{ drafts: Record<string, Draft> }>(() => ({ drafts: {} }));

export async function loadConversationDrafts(): Promise<void> {
  useDraftsStore.setState({ drafts: (await storedDrafts.read()) ?? {} });
}

export function useDraft(sessionId: string): Draft {
  return useDraftsStore(({ drafts }) => drafts[sessionId] ?? EMPTY_DRAFT);
}

function getDraft(sessionId: string): Draft {
  return useDraftsStore.getState().drafts[sessionId] ?? EMPTY_DRAFT;
}

export function updateDraft(sessionId: string, changes: Partial<Draft>): void {
  const draft = { ...getDraft(sessionId), ...changes };
  const drafts = { ...useDraftsStore.getState().drafts, [sessionId]: draft };
  if (draft.text === "" && draft.unsentTurn === null) delete drafts[sessionId];
  useDraftsStore.setState({ drafts });
  void storedDrafts.write(drafts);
}

/** Adds to what is already typed, so that nothing is overwritten. */
export function appendToDraft(sessionId: string, text: string, attemptId: string | null): void {
  const draft = getDraft(sessionId);
  updateDraft(sessionId, { text: draft.text + text, attemptId: attemptId ?? draft.attemptId });
}

/** The id of the session's oldest recording whose transcript has not become a draft yet. */
export function usePendingRecordingId(sessionId: string): string | undefined {
  return useUnreadAttemptsStore(
    ({ attempts }) => attempts.find((attempt) => attempt.sessionId === sessionId)?.id,
  );
}

export function discardRecording(attemptId: string): void {
  markAttemptRead(attemptId);
  void discardWrite(attemptId);
}

/** Removes a session's text and recordings from the phone. */
export function discardDraft(sessionId: string): void {
  updateDraft(sessionId, EMPTY_DRAFT);
  for (const attempt of useUnreadAttemptsStore.getState().attempts) {
    if (attempt.sessionId === sessionId) discardRecording(attempt.id);
  }
}
