import type { AnnotatedText, Line, TextSegment, TextWord } from "@/data/generated";
import { convertExcerptToRomaji } from "@/utils/romaji";

import type { DrillItem } from "./drillItems";

const BLANK_MARK = "＿＿＿";

// prettier-ignore
const POTENTIAL_ENDINGS: Record<string, string> = {
  う: "え", く: "け", ぐ: "げ", す: "せ", つ: "て", ぬ: "ね", ぶ: "べ", む: "め", る: "れ",
};

export type Blank = {
  item: DrillItem;
  example: Line;
  /** The example, with BLANK_MARK in place of the word. */
  sentence: AnnotatedText;
  /** The word as the sentence has it, which can be a conjugated form. */
  text: string;
  reading: string;
};

/** UTF-16 offsets in the example's text. */
type Range = { start: number; end: number };

function joinSegments(segments: readonly TextSegment[]): string {
  return segments.map(({ text }) => text).join("");
}

function listWords(sentence: AnnotatedText): TextWord[] {
  return sentence.phrases.flatMap(({ words }) => words);
}

/**
 * Finds the word whose dictionary form ends `headword`, together with the rest of `headword`
 * before it: 注文しました for 注文する. Speech can drop a particle: お腹空いた for お腹が空く.
 */
function findByLemma(words: readonly TextWord[], headword: string): Range | null {
  let precedingText = "";
  for (const { lemma, segments } of words) {
    const surface = joinSegments(segments);
    if (lemma !== null && headword.endsWith(lemma)) {
      const head = headword.slice(0, -lemma.length);
      const heads = [head, head.replace(/(?<=.)[がをにはも]$/, "")];
      const foundHead = heads.find((candidate) => precedingText.endsWith(candidate));
      const offset = precedingText.length;
      if (foundHead !== undefined) {
        return { start: offset - foundHead.length, end: offset + surface.length };
      }
    }
    precedingText += surface;
  }
  return null;
}

function findByText(words: readonly TextWord[], headword: string): Range | null {
  const start = joinSegments(words.flatMap(({ segments }) => segments)).indexOf(headword);
  return start === -1 ? null : { start, end: start + headword.length };
}

/** The tokenizer gives a potential verb a dictionary form of its own: 断れる, not 断る. */
function getPotentialForm(headword: string): string {
  return headword.replace(/[うくぐすつぬぶむる]$/, (ending) => `${POTENTIAL_ENDINGS[ending]}る`);
}

/** Splits a segment around `range`. Kanji share their furigana, so they are never divided. */
function splitSegment(segment: TextSegment, { start, end }: Range) {
  const { text, furigana } = segment;
  if (end <= 0 || start >= text.length) return null;
  if (furigana !== null) return { before: "", inside: segment, after: "" };
  const startIndex = Math.max(0, start);
  const inside = { text: text.slice(startIndex, end), furigana };
  return { before: text.slice(0, startIndex), inside, after: text.slice(end) };
}

function joinReadings(segments: readonly TextSegment[]): string {
  return segments.map(({ text, furigana }) => furigana ?? text).join("");
}

/** The example's own romaji would give the word away, so the rest is romanised word by word. */
function romaniseWords(words: readonly TextWord[], example: Line): string {
  return words
    .flatMap(({ segments }) => joinReadings(segments).split(new RegExp(`(${BLANK_MARK})`)))
    .flatMap((kana) =>
      kana === BLANK_MARK ? "___" : (convertExcerptToRomaji(kana, [example]) ?? []),
    )
    .join(" ");
}

function removeRange(example: Line, range: Range) {
  const removedSegments: TextSegment[] = [];
  let offset = 0;

  function replaceSegment(segment: TextSegment): TextSegment {
    const parts = splitSegment(segment, { start: range.start - offset, end: range.end - offset });
    offset += segment.text.length;
    if (!parts) return segment;
    const mark = removedSegments.length === 0 ? BLANK_MARK : "";
    removedSegments.push(parts.inside);
    return { text: parts.before + mark + parts.after, furigana: null };
  }

  const phrases = example.phrases.map(({ words }) => ({
    words: words.map((word) => ({ ...word, segments: word.segments.map(replaceSegment) })),
  }));
  const words = phrases.flatMap((phrase) => phrase.words);
  const text = joinSegments(words.flatMap(({ segments }) => segments));
  return {
    sentence: { text, reading: "", romaji: romaniseWords(words, example), phrases },
    removedSegments,
  };
}

/** Null if the item has no example, or if the example does not have the word in one piece. */
export function createBlank(item: DrillItem): Blank | null {
  const { example } = item;
  if (!example) return null;
  const words = listWords(example);
  const headword = item.word.replace(/[〜~]/g, "");
  const range =
    findByLemma(words, headword) ??
    findByText(words, headword) ??
    findByLemma(words, getPotentialForm(headword));
  if (!range) return null;
  const { sentence, removedSegments } = removeRange(example, range);
  const reading = joinReadings(removedSegments);
  return { item, example, sentence, text: joinSegments(removedSegments), reading };
}
