import { useMemo } from "react";

import type { ReviewCardResponse } from "@/data/generated";
import { gradeOperation, removeCardOperation } from "@/data/operations/reviews";
import { usePendingWrites } from "@/stores/outbox/outbox";
import { applyPendingGrade } from "@/utils/dueCards";

/** Overlays unsent grades and removals on `cards`, and sorts them by due time. */
export function usePendingDeckChanges(serverCards: readonly ReviewCardResponse[] | undefined) {
  const grades = usePendingWrites(gradeOperation);
  const removals = usePendingWrites(removeCardOperation);
  return useMemo(() => {
    const gradesByCardId = new Map(grades.map((grade) => [grade.cardId, grade]));
    const removedIds = new Set(removals.map(({ id }) => id));
    const cards = (serverCards ?? [])
      .filter(({ id }) => !removedIds.has(id))
      .map((card) => {
        const grade = gradesByCardId.get(card.id);
        return grade ? applyPendingGrade(card, grade) : card;
      })
      .sort((first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt));
    return { cards, gradesByCardId, removedCount: (serverCards?.length ?? 0) - cards.length };
  }, [serverCards, grades, removals]);
}
