import type { AnnotatedText, TextSegment, TextWord } from "@/data/generated";
import type { Script } from "@/stores/preferences";
import { countCodePoints } from "@/utils/text";

export const FURIGANA_RATIO = 0.5;
const MINIMUM_SIZE = 17;
/** Text shrinks to this fraction of its preferred size at most, and then wraps instead. */
const MINIMUM_SIZE_RATIO = 0.5;

export type WordRun = { word: TextWord; punctuation: string };

/** Pairs each word with the punctuation after it, so that a line never starts with 。 */
export function attachPunctuation(words: TextWord[]): WordRun[] {
  const runs: WordRun[] = [];
  for (const word of words) {
    const previousRun = runs.at(-1);
    const isPunctuation =
      word.lemma === null && word.segments.every(({ furigana }) => furigana === null);
    if (isPunctuation && previousRun)
      previousRun.punctuation += word.segments.map(({ text }) => text).join("");
    else runs.push({ word, punctuation: "" });
  }
  return runs;
}

/** The segments whose furigana may overhang both sides, because neither neighbour has any. */
export function findOverhangingSegments(text: AnnotatedText): Set<TextSegment> {
  const segments = text.phrases.flatMap(({ words }) => words).flatMap((word) => word.segments);
  return new Set(
    segments.filter(
      ({ furigana }, index) =>
        furigana !== null && !segments[index - 1]?.furigana && !segments[index + 1]?.furigana,
    ),
  );
}

/** The width in ems. A Japanese glyph is one em wide. */
function measureSegment({ text, furigana }: TextSegment, script: Script): number {
  if (furigana === null || script === "kanji") return countCodePoints(text);
  if (script === "kana") return furigana.length;
  return Math.max(countCodePoints(text), furigana.length * FURIGANA_RATIO);
}

/** The largest font size, up to `size`, at which every phrase of `text` fits `lineWidth`. */
export function fitFontSize(text: AnnotatedText, script: Script, size: number, lineWidth: number) {
  const phraseWidths = text.phrases.map(({ words }) =>
    words
      .flatMap(({ segments }) => segments)
      .reduce((total, segment) => total + measureSegment(segment, script), 0),
  );
  // Layout rounds each segment up to a pixel, so an exact fit would still wrap.
  const fittingSize = Math.ceil(lineWidth / Math.max(...phraseWidths)) - 1;
  return Math.min(size, Math.max(fittingSize, MINIMUM_SIZE, size * MINIMUM_SIZE_RATIO));
}
