import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { combineQueries } from "@/data/queryState";
import { createDeckQuery, dueCardsQuery, removeRepeatedCards } from "@/data/reviews";
import { usePendingDeckChanges } from "@/hooks/usePendingDeckChanges";
import { useIsOnline } from "@/stores/connection";
import { createTextMatcher } from "@/utils/search";

/** Pages through the server's matches. Offline, it searches the cached due list instead. */
export function useDeckCards(search: string) {
  const isOnline = useIsOnline();
  const deckQuery = useInfiniteQuery(createDeckQuery(search));
  const dueQuery = useQuery(dueCardsQuery);
  const { isLoading } = deckQuery;
  const pages = deckQuery.data?.pages;
  const dueList = dueQuery.data;

  const serverCards = useMemo(() => {
    if (!isOnline) {
      const matchesSearch = createTextMatcher(search);
      return dueList?.cards.filter(({ line }) => matchesSearch(line));
    }
    if (pages) return removeRepeatedCards(pages.flatMap(({ items }) => items));
    // The deck starts with the due list's cards, so they stand in while its first page loads.
    return isLoading && search === "" && dueList?.cards.length ? dueList.cards : undefined;
  }, [isOnline, isLoading, dueList, pages, search]);
  const { cards } = usePendingDeckChanges(serverCards);

  function loadNextPage() {
    if (deckQuery.hasNextPage && !deckQuery.isFetching) void deckQuery.fetchNextPage();
  }

  return {
    ...combineQueries([isOnline ? deckQuery : dueQuery], serverCards && cards),
    isPartial: !isOnline && dueList !== undefined && dueList.cards.length < dueList.cardCount,
    isNextPageLoading: deckQuery.isFetchingNextPage && isOnline,
    hasNextPageFailed: deckQuery.isFetchNextPageError && isOnline,
    loadNextPage,
  };
}
