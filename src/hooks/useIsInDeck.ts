import { useQuery } from "@tanstack/react-query";

import { addCardOperation, removeCardOperation } from "@/data/operations/reviews";
import { createCardIdQuery, type Headword } from "@/data/reviews";
import { usePendingWrites } from "@/stores/outbox/outbox";

/** Includes unsent changes. False until the server has answered. */
export function useIsInDeck({ word, reading }: Headword): boolean {
  const { data: cardId } = useQuery(createCardIdQuery({ word, reading }));
  const additions = usePendingWrites(addCardOperation);
  const removals = usePendingWrites(removeCardOperation);
  if (additions.some(({ card }) => card.word === word && card.reading === reading)) return true;
  return Boolean(cardId) && !removals.some(({ id }) => id === cardId);
}
