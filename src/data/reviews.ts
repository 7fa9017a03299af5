import { infiniteQueryOptions, keepPreviousData, queryOptions } from "@tanstack/react-query";

import { findCardId, listDueCards, listLessonKanji, searchCards } from "./generated";

export type Headword = { word: string; reading: string };

/** The prefix of the keys of every query that reads the deck, apart from the due list. */
export const DECK_QUERY_KEY = ["deck"];

export const dueCardsQuery = queryOptions({
  queryKey: ["dueCards"],
  queryFn: ({ signal }) => listDueCards({ signal }),
});

export function createDeckQuery(search: string) {
  return infiniteQueryOptions({
    queryKey: [...DECK_QUERY_KEY, "search", search],
    queryFn: ({ pageParam, signal }) =>
      searchCards({ query: { search, offset: pageParam }, signal }),
    initialPageParam: 0,
    getNextPageParam: ({ items, totalCount }, _pages, offset) =>
      offset + items.length < totalCount ? offset + items.length : undefined,
    placeholderData: keepPreviousData,
  });
}

export function createCardIdQuery({ word, reading }: Headword) {
  return queryOptions({
    queryKey: [...DECK_QUERY_KEY, "cardId", word, reading],
    queryFn: ({ signal }) => findCardId({ query: { word, reading }, signal }),
  });
}

export function createLessonKanjiQuery(lessonId: string) {
  return queryOptions({
    queryKey: ["lessonKanji", lessonId],
    queryFn: ({ signal }) => listLessonKanji({ path: { lesson_id: lessonId }, signal }),
  });
}
