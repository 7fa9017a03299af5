import { randomUUID } from "expo-crypto";

import type { CataloguePhrase, SavedPhraseRequest } from "@/data/generated";
import { phraseChangeOperation, type SavedPhrase } from "@/data/operations/phrases";
import { savedPhrasesQuery } from "@/data/phrases";
import { queryClient } from "@/data/queryClient";

import { queueWrite } from "./outbox/outbox";
import { showToast } from "./toast";

type PhraseFields = Pick<SavedPhraseRequest, "jp" | "reading" | "meaning" | "note">;

/** Creates or replaces the saved phrase with this id. */
export async function storeSavedPhrase(phrase: SavedPhrase): Promise<void> {
  await queueWrite(phraseChangeOperation, { id: phrase.id, phrase });
}

export function buildPersonalPhrase({ jp, reading, meaning, note }: PhraseFields): SavedPhrase {
  return {
    id: randomUUID(),
    phraseId: null,
    jp,
    reading: reading ?? "",
    meaning: meaning ?? "",
    note: note ?? null,
    line: null,
    createdAt: new Date().toISOString(),
    requiresSubscription: false,
  };
}

/** It takes the catalogue's id, so saving it on two phones gives one saved phrase. */
export function convertCataloguePhrase(phrase: CataloguePhrase): SavedPhrase {
  const { id, jp, reading, meaning, line, requiresSubscription } = phrase;
  const createdAt = new Date().toISOString();
  return {
    id,
    phraseId: id,
    jp,
    reading,
    meaning,
    note: null,
    line,
    createdAt,
    requiresSubscription,
  };
}

/** Saves a sentence from a lesson or a conversation, without duplicating a synced one. */
export async function addSavedPhrase(fields: PhraseFields): Promise<void> {
  const savedPhrases = queryClient.getQueryData(savedPhrasesQuery.queryKey) ?? [];
  // Storing it again, rather than doing nothing, also reverses a deletion that is still queued.
  await storeSavedPhrase(
    savedPhrases.find(({ jp }) => jp === fields.jp) ?? buildPersonalPhrase(fields),
  );
}

export async function removeSavedPhrase(phrase: SavedPhrase): Promise<void> {
  showToast(phrase.phraseId === null ? "Phrase deleted" : "Removed from saved phrases", {
    label: "Undo",
    onPress: () => void storeSavedPhrase(phrase),
  });
  await queueWrite(phraseChangeOperation, { id: phrase.id, phrase: null });
}
