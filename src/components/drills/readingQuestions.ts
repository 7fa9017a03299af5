import type { Line, PassageQuestion } from "@/data/generated";
import { shuffleItems } from "@/utils/shuffle";

import { areInterchangeable, formatMeanings, type DrillItem, type DrillSource } from "./drillItems";

export const MINIMUM_READING_ITEMS = 3;
const MAXIMUM_QUESTIONS = 10;
const MAXIMUM_DISTRACTORS = 3;

export type ReadingQuestion = PassageQuestion & {
  title: string;
  lines: Line[];
  /** The card that the question is about; null for a lesson's passage. */
  item: DrillItem | null;
};

function getTranslation(item: DrillItem): string {
  return item.example?.meaning ?? formatMeanings(item);
}

/** Sentences are offered beside sentences where possible, so that length gives nothing away. */
function selectDistractors(item: DrillItem, items: readonly DrillItem[]): string[] {
  const isSameKind = (other: DrillItem) => (other.example === null) === (item.example === null);
  const translations = shuffleItems(items)
    .filter((other) => !areInterchangeable(item, other))
    .sort((first, second) => Number(isSameKind(second)) - Number(isSameKind(first)))
    .map(getTranslation)
    .filter((translation) => translation !== getTranslation(item));
  return [...new Set(translations)].slice(0, MAXIMUM_DISTRACTORS);
}

/** A card from the dictionary has no example, so its question is about the word alone. */
function buildCardQuestion(item: DrillItem, items: readonly DrillItem[]): ReadingQuestion {
  const choices = shuffleItems([getTranslation(item), ...selectDistractors(item, items)]);
  return {
    title: item.example ? "Read the sentence" : "Read the word",
    lines: [item.example ?? item.line],
    question: "What does it mean?",
    choices,
    answerIndex: choices.indexOf(getTranslation(item)),
    item,
  };
}

export function buildReadingQuestions({ items, lesson }: DrillSource): ReadingQuestion[] {
  if (lesson) {
    const { title, lines, questions } = lesson.passage;
    return questions.map((question) => ({ ...question, title, lines, item: null }));
  }
  return shuffleItems(items)
    .slice(0, MAXIMUM_QUESTIONS)
    .map((item) => buildCardQuestion(item, items));
}
