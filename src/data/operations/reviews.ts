import { z } from "zod";

import { isCardDue } from "@/utils/dueCards";

import type { CustomCardRequest, DueCardsResponse, GradeRequest } from "../generated";
import { addCustomCard, removeCard, syncGrades } from "../generated";
import { zCustomCardRequest, zGradeRequest } from "../generated/zod.gen";
import { queryClient } from "../queryClient";
import { DECK_QUERY_KEY, dueCardsQuery } from "../reviews";
import { defineOperation, MAXIMUM_BATCH_SIZE, type Operation } from "./operation";

/** Two rounds of flashcards, so that a long backlog is fetched before the learner reaches it. */
const MINIMUM_CACHED_DUE_COUNT = 40;

/** Edits the cached due list, which is too large to fetch again after each grade. */
async function updateDueList(update: (list: DueCardsResponse) => DueCardsResponse): Promise<void> {
  // A reply that is already on its way could predate the write.
  const wasFetching = queryClient.isFetching(dueCardsQuery) > 0;
  await queryClient.cancelQueries(dueCardsQuery);
  const list = queryClient.setQueryData(dueCardsQuery.queryKey, (list) => list && update(list));
  const cachedDueCount = list?.cards.filter((card) => isCardDue(card, Date.now())).length ?? 0;
  const needsRefill = list?.omittedDueCount !== 0 && cachedDueCount < MINIMUM_CACHED_DUE_COUNT;
  if (wasFetching || needsRefill) void queryClient.invalidateQueries(dueCardsQuery);
}

/** Resolves when the deck queries on screen have been fetched again. */
function refreshDeck(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: DECK_QUERY_KEY });
}

export const gradeOperation: Operation<GradeRequest> = {
  kind: "grade",
  noun: "review",
  schema: zGradeRequest,
  batchSize: MAXIMUM_BATCH_SIZE,
  async send(grades) {
    const schedules = await syncGrades({ body: { grades } });
    const schedulesById = new Map(schedules.map((schedule) => [schedule.id, schedule]));
    const gradedIds = new Set(grades.map(({ cardId }) => cardId));
    await updateDueList((list) => ({
      ...list,
      cards: list.cards
        // A graded card with no schedule was removed on another device.
        .filter(({ id }) => schedulesById.has(id) || !gradedIds.has(id))
        .map((card) => ({ ...card, ...schedulesById.get(card.id) })),
    }));
    await refreshDeck();
  },
};

export const addCardOperation = defineOperation<{ id: string; card: CustomCardRequest }>({
  kind: "addCard",
  noun: "new word",
  schema: z.object({ id: z.uuid(), card: zCustomCardRequest }),
  async send({ id, card }) {
    await addCustomCard({ path: { card_id: id }, body: card });
    void queryClient.invalidateQueries(dueCardsQuery);
    await refreshDeck();
  },
});

export const removeCardOperation = defineOperation<{ id: string }>({
  kind: "removeCard",
  noun: "card removal",
  schema: z.object({ id: z.uuid() }),
  async send({ id }) {
    await removeCard({ path: { card_id: id } });
    await Promise.all([queryClient.invalidateQueries(dueCardsQuery), refreshDeck()]);
  },
});

export const REVIEW_OPERATIONS: Operation[] = [
  addCardOperation,
  gradeOperation,
  removeCardOperation,
];
