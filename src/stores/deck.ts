import { randomUUID } from "expo-crypto";

import type { CustomCardRequest, Grade } from "@/data/generated";
import { addCardOperation, gradeOperation, removeCardOperation } from "@/data/operations/reviews";

import { queueWrite, releaseHeldWrites } from "./outbox/outbox";

/** The server ignores a word that is already in the deck. */
export async function addCustomCard(card: CustomCardRequest): Promise<void> {
  await queueWrite(addCardOperation, { id: randomUUID(), card });
}

export async function removeDeckCard(id: string): Promise<void> {
  await queueWrite(removeCardOperation, { id });
}

/** Releases the previous grade and holds this one. `discardWrite` of the returned id undoes it. */
export function gradeCard(cardId: string, grade: Grade): string {
  const id = randomUUID();
  const payload = { id, cardId, grade, gradedAt: new Date().toISOString() };
  void releaseHeldWrites();
  void queueWrite(gradeOperation, payload, { id, isHeld: true });
  return id;
}
