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
    const dueCards = cards.filter((card) => isCardDue(card, now) && !gradesByCardId.has(card.id));
    return {
      dueCards,
      kanji: list.kanji,
      dueCount: dueCards.length + list.omittedDueCount,
      cardCount: list.cardCount - removedCount,
      nextReviewDescription: describeNextReview(cards, now),
    };
  }, [list, cards, gradesByCardId, removedCount, now]);
  return combineQueries([query], data);
}

export type DueSummary = NonNullable<ReturnType<typeof useDueCards>["data"]>;
