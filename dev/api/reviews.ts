import type * as Api from "@/data/generated";

import { createId, createLine, TIMESTAMP } from "./fixtures";
import { defineRoute, type Route } from "./inMemoryApi";

const DAY_MILLISECONDS = 86_400_000;

const WATER_KANJI: Api.KanjiResponse = {
  character: "水",
  meanings: ["liquid"],
  onReadings: ["スイ"],
  kunReadings: ["みず"],
  strokeCount: 4,
};

/** A new card, with no example unless `fields` has one. */
export function createCard(
  serialNumber: number,
  { word, reading, meaning }: Api.CustomCardRequest,
  fields: Partial<Api.ReviewCardResponse> = {},
): Api.ReviewCardResponse {
  return {
    id: createId(5000 + serialNumber),
    ease: 2.5,
    intervalDays: 0,
    dueAt: TIMESTAMP,
    reps: 0,
    lapses: 0,
    nextIntervals: { again: 1, hard: 1, good: 1, easy: 4 },
    vocabItemId: null,
    customWord: word,
    customReading: reading,
    customMeaning: meaning,
    lessonId: null,
    word,
    reading,
    meanings: [meaning],
    line: { ...createLine(word, meaning), reading },
    pitch: Array.from(reading, (kana, index) => ({ kana, isHigh: index > 0 })),
    example: null,
    ...fields,
  };
}

/** A deck that stores changes. Like the server, it applies a repeated grade once. */
export function createReviewRoutes(initialCards: Api.ReviewCardResponse[] = []): Route[] {
  const cardsById = new Map(initialCards.map((card) => [card.id, card]));
  const appliedGradeIds = new Set<string>();
  const listCards = () => [...cardsById.values()];

  function applyGrade({ id, cardId, grade, gradedAt }: Api.GradeRequest) {
    const card = cardsById.get(cardId);
    if (!card || appliedGradeIds.has(id)) return;
    appliedGradeIds.add(id);
    const intervalDays = card.nextIntervals[grade];
    const dueAt = new Date(Date.parse(gradedAt) + intervalDays * DAY_MILLISECONDS).toISOString();
    cardsById.set(cardId, { ...card, intervalDays, dueAt, reps: card.reps + 1 });
  }

  return [
    defineRoute<Api.ListDueCardsData, Api.DueCardsResponse>("GET", "/review/due", ({ query }) => {
      const endIndex = Number(query.offset) + Number(query.limit);
      return {
        cards: listCards().slice(Number(query.offset), endIndex),
        kanji: [WATER_KANJI],
        omittedDueCount: listCards().slice(endIndex).length,
        cardCount: cardsById.size,
      };
    }),
    defineRoute<Api.SyncGradesData, Api.SyncGradesResponse>("POST", "/review/sync", ({ body }) => {
      body.grades.forEach(applyGrade);
      return body.grades.flatMap(({ cardId }) => cardsById.get(cardId) ?? []);
    }),
    defineRoute<Api.SearchCardsData, Api.DeckPage>("POST", "/review/cards/search", ({ body }) => {
      const items = listCards().filter(({ word, meanings }) =>
        [word, ...meanings].some((text) => text.includes(body.search ?? "")),
      );
      return { items, totalCount: items.length };
    }),
    defineRoute<Api.FindCardIdData, Api.FindCardIdResponse>(
      "POST",
      "/review/cards/lookup",
      ({ body }) => listCards().find(({ word }) => word === body.word)?.id ?? null,
    ),
    defineRoute<Api.AddCustomCardData, void>("PUT", "/review/cards/{card_id}", ({ path, body }) => {
      cardsById.set(path.card_id, createCard(0, body, { id: path.card_id }));
    }),
    defineRoute<Api.RemoveCardData, void>("DELETE", "/review/cards/{card_id}", ({ path }) => {
      cardsById.delete(path.card_id);
    }),
    defineRoute<Api.ListLessonKanjiData, Api.ListLessonKanjiResponse>(
      "GET",
      "/lessons/{lesson_id}/kanji",
      () => [WATER_KANJI],
    ),
  ];
}
