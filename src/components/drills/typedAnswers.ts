import { foldText, isSoundOf, isSpellingOf } from "@/utils/spelling";

import type { Blank } from "./blanks";
import type { Verdict } from "./BlankVerdict";

/** Accepts the word as the sentence has it or in its dictionary form, in kanji, kana or romaji. */
export function isAnswerCorrect(typedText: string, { item, text, reading }: Blank): boolean {
  if (foldText(typedText) === foldText(item.line.romaji)) return foldText(typedText) !== "";
  return [text, reading, item.word, item.reading].some((expectedText) =>
    isSpellingOf(typedText, expectedText),
  );
}

/** A wrong answer is a near miss if only a beat is amiss, as when a macron is left out. */
export function judgeAnswer(typedText: string, blank: Blank): Verdict {
  if (isAnswerCorrect(typedText, blank)) return "correct";
  const readings = [blank.reading, blank.item.reading];
  return readings.some((reading) => isSoundOf(typedText, reading)) ? "nearMiss" : "incorrect";
}
