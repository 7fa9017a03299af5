import { keepPreviousData, queryOptions, skipToken, type Query } from "@tanstack/react-query";

import {
  getDictionaryEntry,
  lookUpWord,
  searchDictionary,
  type DictionaryResults,
  type TextWord,
} from "./generated";

const IMPORT_POLL_MILLISECONDS = 5000;

function getPollInterval({ state }: Pick<Query<DictionaryResults>, "state">): number | false {
  return state.data?.isImported === false && IMPORT_POLL_MILLISECONDS;
}

export function createDictionarySearchQuery(search: string) {
  return queryOptions({
    queryKey: ["dictionarySearch", search],
    queryFn: ({ signal }) => searchDictionary({ body: { search }, signal }),
    placeholderData: keepPreviousData,
    refetchInterval: getPollInterval,
  });
}

export function createLookupQuery({ lemma, segments }: TextWord) {
  const reading = segments.map(({ text, furigana }) => furigana ?? text).join("");
  const body = { lemma: lemma ?? reading, reading };
  return queryOptions({
    queryKey: ["dictionaryLookup", body],
    queryFn: ({ signal }) => lookUpWord({ body, signal }),
    refetchInterval: getPollInterval,
  });
}

export function createEntryQuery(entryId: number | undefined) {
  return queryOptions({
    queryKey: ["dictionaryEntry", entryId],
    queryFn:
      entryId === undefined
        ? skipToken
        : ({ signal }) => getDictionaryEntry({ path: { entry_id: entryId }, signal }),
    staleTime: Infinity,
  });
}
