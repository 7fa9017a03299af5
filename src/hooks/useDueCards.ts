import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { combineQueries } from "@/data/queryState";
import { dueCardsQuery } from "@/data/reviews";
import { describeNextReview, isCardDue } from "@/utils/dueCards";

import { useNow } from "./useNow";
import { usePendingDeckChanges } from "./usePendingDeckChanges";

/** The due list query, with unsent changes applied, at the phone's current time. */
export function useDueCards() {
  const query = useQuery(dueCardsQuery);
  const list = query.data;
  const { cards, gradesByCardId, removedCount } = usePendingDeckChanges(list?.cards);
  const now = useNow();
  const data = useMemo(() => {
    if (!list) return undefined;
    const allDueCards = cards.filter((card) => isCardDue(card, now));
    // A card that comes due again before its grade has synced is counted, but cannot be offered.
    const dueCards = allDueCards.filter(({ id }) => !gradesByCardId.has(id));
    return {
      dueCards,
      kanji: list.kanji,
      dueCount: allDueCards.length + list.omittedDueCount,
      cardCount: list.cardCount - removedCount,
      nextReviewDescription: describeNextReview(cards, now),
    };
  }, [list, cards, gradesByCardId, removedCount, now]);
  return combineQueries([query], data);
}

export type DueSummary = NonNullable<ReturnType<typeof useDueCards>["data"]>;
