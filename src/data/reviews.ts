import { infiniteQueryOptions, keepPreviousData, queryOptions } from "@tanstack/react-query";

import type { DueCardsResponse, ReviewCardResponse } from "./generated";
import { findCardId, listDueCards, listLessonKanji, searchCards } from "./generated";
import { getNextOffset } from "./paging";

export type Headword = { word: string; reading: string };

/** The prefix of the keys of every query that reads the deck, apart from the due list. */
export const DECK_QUERY_KEY = ["deck"];

/** The API's largest page. */
const DUE_PAGE_LENGTH = 100;
/** The most cards that are kept for offline use: about 700 kB. */
const MAXIMUM_DUE_LIST_LENGTH = 300;

async function fetchDueCards(signal: AbortSignal): Promise<DueCardsResponse> {
  const pages: DueCardsResponse[] = [];
  for (let offset = 0; offset < MAXIMUM_DUE_LIST_LENGTH; offset += DUE_PAGE_LENGTH) {
    const page = await listDueCards({ query: { limit: DUE_PAGE_LENGTH, offset }, signal });
    pages.push(page);
    if (page.cards.length < DUE_PAGE_LENGTH) break;
  }
  return {
    ...pages.at(-1)!,
    cards: removeRepeatedCards(pages.flatMap(({ cards }) => cards)),
    kanji: pages.flatMap(({ kanji }) => kanji),
  };
}

/** A grade from another device can move a card from one page to the next between two requests. */
export function removeRepeatedCards(cards: ReviewCardResponse[]): ReviewCardResponse[] {
  return [...new Map(cards.map((card) => [card.id, card])).values()];
}

export const dueCardsQuery = queryOptions({
  queryKey: ["dueCards"],
  queryFn: ({ signal }) => fetchDueCards(signal),
});

export function createDeckQuery(search: string) {
  return infiniteQueryOptions({
    queryKey: [...DECK_QUERY_KEY, "search", search],
    queryFn: ({ pageParam, signal }) =>
      searchCards({ body: { search, offset: pageParam }, signal }),
    initialPageParam: 0,
    getNextPageParam: getNextOffset,
    placeholderData: keepPreviousData,
  });
}

export function createCardIdQuery({ word, reading }: Headword) {
  return queryOptions({
    queryKey: [...DECK_QUERY_KEY, "cardId", word, reading],
    queryFn: ({ signal }) => findCardId({ body: { word, reading }, signal }),
  });
}

export function createLessonKanjiQuery(lessonId: string) {
  return queryOptions({
    queryKey: ["lessonKanji", lessonId],
    queryFn: ({ signal }) => listLessonKanji({ path: { lesson_id: lessonId }, signal }),
  });
}
