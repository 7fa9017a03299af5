import { foldText, isSpellingOf } from "@/utils/spelling";

import type { Blank } from "./blanks";

/** Accepts the word as the sentence has it or in its dictionary form, in kanji, kana or romaji. */
export function isAnswerCorrect(typedText: string, { item, text, reading }: Blank): boolean {
  if (foldText(typedText) === foldText(item.line.romaji)) return foldText(typedText) !== "";
  return [text, reading, item.word, item.reading].some((expectedText) =>
    isSpellingOf(typedText, expectedText),
  );
}
