import { findMorae, MACRON, romaniseKana } from "./romaji";

const LONG_VOWEL_MARK = "–";
/** The beats that have no sound of their own: a silent one, and a longer vowel. */
const TIMING_MARKS: Record<string, string> = { っ: "·", ッ: "·", ー: LONG_VOWEL_MARK };

/** The romaji under each mora: as in `sentenceRomaji` if they occur there, or else by spelling. */
export function romaniseBeats(morae: string[], sentenceRomaji = ""): string[] {
  const match = findMorae(morae, sentenceRomaji);
  return morae.map((kana, index) => {
    const romaji = match?.[index + 1] ?? romaniseKana(kana === "を" ? "お" : kana);
    return TIMING_MARKS[kana] ?? (romaji === MACRON ? LONG_VOWEL_MARK : romaji);
  });
}
