import { randomUUID } from "expo-crypto";

import type { SavedPhraseRequest } from "@/data/generated";
import { savePhraseOperation } from "@/data/operations/phrases";

import { queueWrite } from "./outbox/outbox";

export async function addSavedPhrase(phrase: SavedPhraseRequest): Promise<void> {
  const createdAt = new Date().toISOString();
  await queueWrite(savePhraseOperation, { id: randomUUID(), phrase: { ...phrase, createdAt } });
}
