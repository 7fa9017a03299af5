import { isKana, toKana, toRomaji } from "wanakana";

import type { AnnotatedText } from "@/data/generated";

const ROMAJI_LETTER = /[a-zāīūēōâîûêô]/i;
/** Latin letters with the spaces and punctuation that belong to them. */
const ROMAJI_RUN = /[a-zāīūēōâîûêô][a-zāīūēōâîûêô'’\-,.?! ]*/gi;
const PARTICLES: Record<string, string> = { wa: "は", o: "を", e: "へ" };
/** Greetings that end in the particle は, and are not spelled as they sound. */
const GREETINGS: Record<string, string> = {
  konnichiwa: "こんにちは",
  konnnichiwa: "こんにちは",
  konbanwa: "こんばんは",
  dewa: "では",
};
const LONG_VOWELS: Record<string, string> = { a: "aa", i: "ii", u: "uu", e: "ee", o: "ou" };

const FINAL_PARTICLE_SOUNDS: Record<string, string> = { は: "わ", へ: "え" };

/**
 * Romanises a word that the server sends as bare kana; null for any other text. A final は or へ
 * is read as the particle, as in では and こんにちは, except in はは (mother).
 */
export function convertKanaToRomaji(word: string): string | null {
  if (!isKana(word)) return null;
  const spelling = word
    .replace(/(?<!^は)[はへ]$/, (kana) => FINAL_PARTICLE_SOUNDS[kana]!)
    .replaceAll("を", "お");
  return toRomaji(spelling) || null;
}

/** In a pitch hint, follows the last high beat. */
const PITCH_FALL_MARK = "＼";

/** Romanises part of a sentence. Its kanji are read as in `sources`; null if one is not there. */
export function convertSpanToRomaji(
  span: string,
  sources: (AnnotatedText | null)[],
): string | null {
  if (span.includes(PITCH_FALL_MARK)) return toRomaji(span);
  const reading = sources
    .flatMap((source) => source?.phrases ?? [])
    .flatMap(({ words }) => words.flatMap(({ segments }) => segments))
    // Longest first, so that 日 does not replace the end of 今日.
    .sort((first, second) => second.text.length - first.text.length)
    .reduce(
      (text, segment) =>
        segment.furigana === null ? text : text.replaceAll(segment.text, segment.furigana),
      span,
    );
  return convertKanaToRomaji(reading);
}

export function containsRomaji(text: string): boolean {
  return ROMAJI_LETTER.test(text.normalize("NFKC"));
}

function convertWord(word: string, isFirstWord: boolean): string {
  if (!isFirstWord && Object.hasOwn(PARTICLES, word)) return PARTICLES[word]!;
  if (Object.hasOwn(GREETINGS, word)) return GREETINGS[word]!;
  const spelling = word
    .normalize("NFD")
    .replace(/([aiueo])[\u0304\u0302]/g, (_, vowel: string) => LONG_VOWELS[vowel]!)
    // The u of desu and masu is barely voiced, so learners who type what they hear leave it out.
    .replace(/(des|mas)$/, "$1u")
    .replace(/m(?=[bp])/g, "n")
    .replaceAll("tch", "cch")
    // An IME's "nn" for ん; before a vowel or y it is ん followed by a mora of the な row.
    .replace(/nn(?![aiueoy])/g, "n'");
  return toKana(spelling);
}

function convertRun(run: string): string {
  let wordCount = 0;
  return run
    .toLowerCase()
    .replaceAll("’", "'")
    .replace(/([^ ,.?!]+)|([,.?!])| /g, (_, word?: string, punctuation?: string) =>
      word ? convertWord(word, wordCount++ === 0) : toKana(punctuation ?? ""),
    );
}

/** Converts the romaji in `text` to hiragana, and leaves text without romaji as it is. */
export function convertRomajiToKana(text: string): string {
  if (!containsRomaji(text)) return text.trim();
  return text.normalize("NFKC").trim().replace(ROMAJI_RUN, convertRun);
}
