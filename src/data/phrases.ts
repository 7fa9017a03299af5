import { infiniteQueryOptions, keepPreviousData, queryOptions } from "@tanstack/react-query";

import {
  listPhraseVariants,
  listSavedPhrases,
  previewReading,
  searchPhrases,
  type Register,
  type SavedPhraseResponse,
} from "./generated";
import { getNextOffset } from "./paging";

export type PhraseFilters = { search: string; register?: Register; theme?: string };

/** This phone's own changes are written to the cache, so only another phone's make it stale. */
const SAVED_PHRASES_STALE_MILLISECONDS = 5 * 60_000;
/** Small enough that validating one page does not stall scrolling. */
const SAVED_PHRASES_PAGE_SIZE = 200;

async function fetchSavedPhrases(signal: AbortSignal): Promise<SavedPhraseResponse[]> {
  // A phrase that is added between two pages would make one item appear on both.
  const phrasesById = new Map<string, SavedPhraseResponse>();
  for (let offset = 0; ; offset += SAVED_PHRASES_PAGE_SIZE) {
    const page = await listSavedPhrases({
      query: { limit: SAVED_PHRASES_PAGE_SIZE, offset },
      signal,
    });
    for (const phrase of page.items) phrasesById.set(phrase.id, phrase);
    if (offset + SAVED_PHRASES_PAGE_SIZE >= page.totalCount) return [...phrasesById.values()];
  }
}

/** Every saved phrase, so that they can be read and searched offline. */
export const savedPhrasesQuery = queryOptions({
  queryKey: ["savedPhrases"],
  queryFn: ({ signal }) => fetchSavedPhrases(signal),
  staleTime: SAVED_PHRASES_STALE_MILLISECONDS,
});

export function createPhraseSearchQuery(filters: PhraseFilters) {
  return infiniteQueryOptions({
    queryKey: ["phraseSearch", filters],
    queryFn: ({ pageParam, signal }) =>
      searchPhrases({ body: { ...filters, offset: pageParam }, signal }),
    initialPageParam: 0,
    getNextPageParam: getNextOffset,
    placeholderData: keepPreviousData,
  });
}

export function createVariantsQuery(phraseId: string) {
  return queryOptions({
    queryKey: ["phraseVariants", phraseId],
    queryFn: ({ signal }) => listPhraseVariants({ path: { phrase_id: phraseId }, signal }),
  });
}

export function createReadingQuery(jp: string) {
  return queryOptions({
    queryKey: ["phraseReading", jp],
    queryFn: ({ signal }) => previewReading({ body: { jp }, signal }),
    staleTime: Infinity,
  });
}
