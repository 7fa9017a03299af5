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
const PARTICLE_SOUNDS: Record<string, string> = { は: "わ", へ: "え" };
/** Romaji has no letter for the っ of えっ. */
const FINAL_GEMINATE = /[っッ](?=[、。！？…]|$)/g;
const LENGTHENING_LETTERS = /(?<=o)[ou]+|(?<=([aue]))\1+/g;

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
  // The app writes ティ and ディ as ti and di, which an IME reads as ち and ぢ.
  const loanwordSpelling = spelling.replace(/([td])i/gi, "$1hi");
  const listSounds = (text: string) =>
    listKana(text).map((kana) => ROMAJI_HOMOPHONES[kana] ?? kana);
  return [spelling, loanwordSpelling].some((romaji) =>
    areSameSpelling(listSounds(convertRomajiToKana(romaji)), listSounds(expectedText)),
  );
}

/** Whether `typedText`, in kanji, kana or romaji, spells `expectedText`. */
export function isSpellingOf(typedText: string, expectedText: string): boolean {
  return (
    areSameSpelling(listKana(typedText), listKana(expectedText)) ||
    (containsRomaji(typedText) && isRomajiOf(typedText, expectedText))
  );
}

/** Romaji without macrons, apostrophes or spaces, as `_fold_sounds` on the server computes it. */
function foldSounds(text: string): string {
  const kana = listKana(convertRomajiToKana(text).replace(FINAL_GEMINATE, ""))
    .map((kana) => PARTICLE_SOUNDS[kana] ?? ROMAJI_HOMOPHONES[kana] ?? kana)
    .join("");
  return toRomaji(kana).replace(/['-]/g, "").replace(LENGTHENING_LETTERS, "");
}

/** Looser than `isSpellingOf`: vowel length and the beat of ん may differ, as typed romaji loses them. */
export function isSoundOf(typedText: string, expectedText: string): boolean {
  return (
    isSpellingOf(typedText, expectedText) || foldSounds(typedText) === foldSounds(expectedText)
  );
}
