import { toHiragana, toRomaji } from "wanakana";

import { containsRomaji, convertRomajiToKana } from "./romaji";

const LONG_VOWEL_MARK = "ー";
/** The kana that can spell the second beat of each long vowel. */
const LENGTHENING_KANA: Record<string, string> = {
  a: "あ",
  i: "い",
  u: "う",
  e: "えい",
  o: "おう",
};
/** Spellings that romaji cannot tell from another kana. */
const ROMAJI_HOMOPHONES: Record<string, string> = { づ: "ず", ぢ: "じ", を: "お" };

/** Ignores width, case, spaces and punctuation. */
export function foldText(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replaceAll("’", "'")
    .replace(/[\s、。,.!?・〜~]/g, "");
}

function listKana(text: string): string[] {
  return Array.from(toHiragana(foldText(text), { passRomaji: true, convertLongVowelMark: false }));
}

/** Whether the kana at `index` lengthens the vowel before it. */
function isLengthening(kana: readonly string[], index: number): boolean {
  const vowel = toRomaji(kana[index - 1] ?? "").slice(-1);
  return LENGTHENING_KANA[vowel]?.includes(kana[index]!) ?? false;
}

/** Small and voiced kana must agree. Only ー has alternatives: げーむ, げえむ. */
function areSameSpelling(typed: readonly string[], expected: readonly string[]): boolean {
  return (
    typed.length === expected.length &&
    typed.every(
      (kana, index) =>
        kana === expected[index] ||
        (kana === LONG_VOWEL_MARK && isLengthening(expected, index)) ||
        (expected[index] === LONG_VOWEL_MARK && isLengthening(typed, index)),
    )
  );
}

function isRomajiOf(typedText: string, expectedText: string): boolean {
  // A macron stands for any spelling of the long vowel: ō is おう, おお or オー.
  const spelling = typedText.normalize("NFKD").replace(/[\u0304\u0302]/g, "-");
  const [typed, expected] = [convertRomajiToKana(spelling), expectedText].map((text) =>
    listKana(text).map((kana) => ROMAJI_HOMOPHONES[kana] ?? kana),
  );
  return areSameSpelling(typed!, expected!);
}

/** Whether `typedText`, in kanji, kana or romaji, spells `expectedText`. */
export function isSpellingOf(typedText: string, expectedText: string): boolean {
  return (
    areSameSpelling(listKana(typedText), listKana(expectedText)) ||
    (containsRomaji(typedText) && isRomajiOf(typedText, expectedText))
  );
}
