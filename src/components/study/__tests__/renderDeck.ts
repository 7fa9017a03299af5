import { createLine } from "@dev/api/fixtures";
import { createCard, createReviewRoutes } from "@dev/api/reviews";
import { renderApp } from "@dev/testing/renderApp";

export const WATER = createCard(
  1,
  { word: "水", reading: "みず", meaning: "water" },
  { example: createLine("水をください。", "Water, please.") },
);
export const BOOK = createCard(2, { word: "本", reading: "ほん", meaning: "book" });
export const RAIN = createCard(3, { word: "雨", reading: "あめ", meaning: "rain" });
export const STUDY_TAB = ["Tabs", { screen: "Study" }];

export function createCards(length) {
  return Array.from({ length }, (_, index) =>
    createCard(index, { word: "水", reading: "みず", meaning: "water" }),
  );
}

export function renderDeck(cards, route) {
  return renderApp({ routes: createReviewRoutes(cards), route });
}
