import { z } from "zod";

import { deleteSavedPhrase, savePhrase, type SavedPhraseResponse } from "../generated";
import { zLine, zSavedPhraseResponse } from "../generated/zod.gen";
import { savedPhrasesQuery } from "../phrases";
import { queryClient } from "../queryClient";
import { defineOperation, type Operation } from "./operation";

/** `line` is null, and `reading` can be empty, until the server has annotated new Japanese. */
const savedPhraseSchema = zSavedPhraseResponse.extend({ line: zLine.nullable() });
/** A null `phrase` is a deletion. One kind for both keeps them in order in the overlay. */
const changeSchema = z.object({ id: z.uuid(), phrase: savedPhraseSchema.nullable() });

export type SavedPhrase = z.infer<typeof savedPhraseSchema>;

/** Returns `phrases` with `changes` applied in order, newest phrase first. */
export function applyPhraseChanges<Phrase extends SavedPhrase>(
  phrases: readonly Phrase[],
  changes: readonly { id: string; phrase: Phrase | null }[],
): Phrase[] {
  const phrasesById = new Map(phrases.map((phrase) => [phrase.id, phrase]));
  for (const { id, phrase } of changes) {
    if (phrase) phrasesById.set(id, phrase);
    else phrasesById.delete(id);
  }
  return [...phrasesById.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

async function updateCache(id: string, phrase: SavedPhraseResponse | null): Promise<void> {
  // A fetch in flight may have read the list before this change.
  const wasFetching = queryClient.isFetching(savedPhrasesQuery) > 0;
  await queryClient.cancelQueries(savedPhrasesQuery);
  const phrases = queryClient.getQueryData(savedPhrasesQuery.queryKey);
  if (phrases) {
    const updatedAt = queryClient.getQueryState(savedPhrasesQuery.queryKey)?.dataUpdatedAt;
    const changedPhrases = applyPhraseChanges(phrases, [{ id, phrase }]);
    queryClient.setQueryData(savedPhrasesQuery.queryKey, changedPhrases, { updatedAt });
  }
  if (wasFetching || !phrases) void queryClient.invalidateQueries(savedPhrasesQuery);
}

export const phraseChangeOperation = defineOperation<z.infer<typeof changeSchema>>({
  kind: "phraseChange",
  noun: "phrase change",
  schema: changeSchema,
  async send({ id, phrase }) {
    const path = { saved_phrase_id: id };
    if (phrase === null) {
      await deleteSavedPhrase({ path });
      return updateCache(id, null);
    }
    const { phraseId, jp, reading, meaning, note, createdAt } = phrase;
    const body = { phraseId, jp, reading, meaning, note, createdAt };
    return updateCache(id, await savePhrase({ path, body }));
  },
});

export const PHRASE_OPERATIONS: Operation[] = [phraseChangeOperation];
