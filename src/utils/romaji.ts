import { isKana, toHiragana, toKana, toRomaji } from "wanakana";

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

/** wanakana spells these kana by kana: ティ as tei, フェ as fye. */
const LOANWORD_MORAE = {
  てぃ: "ti",
  でぃ: "di",
  でゅ: "dyu",
  とぅ: "tu",
  どぅ: "du",
  ふぁ: "fa",
  ふぃ: "fi",
  ふぇ: "fe",
  ふぉ: "fo",
  うぃ: "wi",
  うぇ: "we",
  うぉ: "wo",
};

/** Romanises kana by their spelling alone. */
export function romaniseKana(kana: string): string {
  return toRomaji(kana, { customRomajiMapping: LOANWORD_MORAE });
}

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
  return romaniseKana(spelling) || null;
}

/** The combining mark of ō, once decomposed. */
export const MACRON = "\u0304";
const MORA = /.[ゃゅょぁぃぅぇぉャュョァィゥェォ]?/g;
const WORD_SEPARATOR = `[^a-z${MACRON}]*`;
/** Kana whose romaji depends on their context. */
const CONTEXTUAL_PATTERNS: Record<string, string> = {
  は: "[hw]a",
  へ: "h?e",
  を: "o",
  っ: "[b-df-hj-np-tv-z]?",
  ー: `[aiueo${MACRON}]`,
};

function getMoraPattern(mora: string, index: number): string {
  const kana = toHiragana(mora, { convertLongVowelMark: false });
  const romaji = romaniseKana(kana).replace(/[^a-z]/g, "");
  const canLengthen = index > 0 && /^[aiueo]$/.test(romaji);
  return CONTEXTUAL_PATTERNS[kana] ?? (canLengthen ? `[${romaji}${MACRON}]` : romaji);
}

/**
 * Finds `morae` in the server's romaji of their sentence, which alone tells a particle or a long
 * vowel from the same kana elsewhere. The match is decomposed, and has a group for each mora.
 */
export function findMorae(morae: string[], sentenceRomaji: string): RegExpMatchArray | null {
  const pattern = morae.map((mora, index) => `(${getMoraPattern(mora, index)})`);
  return sentenceRomaji.normalize("NFD").match(pattern.join(WORD_SEPARATOR));
}

/** Romanises kana as the first of `sources` that has them does, or else by their spelling. */
export function convertExcerptToRomaji(
  excerpt: string,
  sources: (AnnotatedText | null)[],
): string | null {
  const kana = excerpt.replace(/[、。？！]/g, "");
  const spelling = convertKanaToRomaji(kana);
  const morae = kana.match(MORA) ?? [];
  // One mora would be found in any word.
  if (spelling === null || morae.length < 2) return spelling;
  const matches = sources.map((source) => findMorae(morae, source?.romaji ?? "")?.[0]);
  return matches.find(Boolean)?.normalize().trim() ?? spelling;
}

/** In a pitch hint, follows the last high beat. */
const PITCH_FALL_MARK = "＼";

/** Romanises part of a sentence. Its kanji are read as in `sources`; null if one is not there. */
export function convertSpanToRomaji(
  span: string,
  sources: (AnnotatedText | null)[],
): string | null {
  if (span.includes(PITCH_FALL_MARK)) return romaniseKana(span);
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
  return convertExcerptToRomaji(reading, sources);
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
