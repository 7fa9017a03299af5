import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { create } from "zustand";

import type { AttemptRequest } from "@/data/generated";
import { attemptOperation } from "@/data/operations/attempts";
import { getServices } from "@/services/services";
import { createStoredValue } from "@/storage/storedValue";

import { queueWrite } from "./outbox/outbox";

/** What the learner was asked to say: a lesson step, a target sentence, or free speech. */
export type AttemptPrompt = Omit<AttemptRequest, "id" | "audioKey" | "typedText" | "createdAt">;

const unreadAttemptSchema = z.object({ id: z.string(), sessionId: z.string().nullable() });
type UnreadAttempt = z.infer<typeof unreadAttemptSchema>;

const storedUnreadAttempts = createStoredValue("unreadAttempts", z.array(unreadAttemptSchema));

/** Attempts whose result the learner has not seen, such as those recorded offline. */
export const useUnreadAttemptsStore = create<{ attempts: UnreadAttempt[] }>(() => ({
  attempts: [],
}));

export async function loadUnreadAttempts(): Promise<void> {
  useUnreadAttemptsStore.setState({ attempts: (await storedUnreadAttempts.read()) ?? [] });
}

function setUnreadAttempts(attempts: UnreadAttempt[]): void {
  useUnreadAttemptsStore.setState({ attempts });
  void storedUnreadAttempts.write(attempts);
}

export function markAttemptRead(attemptId: string): void {
  setUnreadAttempts(
    useUnreadAttemptsStore.getState().attempts.filter(({ id }) => id !== attemptId),
  );
}

async function queueAttempt(
  request: AttemptRequest,
  recordingPath: string | null,
): Promise<string> {
  const { id, sessionId = null } = request;
  const payload = { request: { ...request, createdAt: new Date().toISOString() }, recordingPath };
  await queueWrite(attemptOperation, payload, { id });
  setUnreadAttempts([...useUnreadAttemptsStore.getState().attempts, { id, sessionId }]);
  return id;
}

/** Resolves to the attempt's id once the recording is safe on the phone. */
export async function submitRecording(
  prompt: AttemptPrompt,
  recordingUri: string,
): Promise<string> {
  const id = randomUUID();
  const recordingPath = `recordings/${id}.m4a`;
  await getServices().documents.importFile(recordingUri, recordingPath);
  return queueAttempt({ ...prompt, id }, recordingPath);
}

export function submitTypedAnswer(prompt: AttemptPrompt, typedText: string): Promise<string> {
  return queueAttempt({ ...prompt, id: randomUUID(), typedText }, null);
}
