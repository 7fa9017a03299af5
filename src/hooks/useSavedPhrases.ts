import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import {
  applyPhraseChanges,
  phraseChangeOperation,
  type SavedPhrase,
} from "@/data/operations/phrases";
import { savedPhrasesQuery } from "@/data/phrases";
import { combineQueries, type QueryState } from "@/data/queryState";
import { usePendingWrites } from "@/stores/outbox/outbox";

/**
 * Newest first, with the changes that have not reached the server yet. A fetch can be megabytes, so
 * a stale list is fetched again only with `isRefreshed`.
 */
export function useSavedPhrases({ isRefreshed = false } = {}): QueryState<SavedPhrase[]> {
  const query = useQuery({
    ...savedPhrasesQuery,
    enabled: ({ state }) => isRefreshed || state.data === undefined,
  });
  const changes = usePendingWrites(phraseChangeOperation);
  const phrases = useMemo(() => {
    if (changes.length === 0) return query.data;
    return applyPhraseChanges<SavedPhrase>(query.data ?? [], changes);
  }, [query.data, changes]);
  return combineQueries([query], phrases);
}
