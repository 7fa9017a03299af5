import { toRomaji } from "wanakana";

import { convertKanaToRomaji } from "@/utils/romaji";

/** The beats that have no sound of their own: a silent one, and a longer vowel. */
const TIMING_MARKS: Record<string, string> = { っ: "·", ー: "–" };

/** The romaji under a beat. Only the last beat of a phrase can be the particle は or へ. */
export function getBeatRomaji(kana: string, isLast: boolean): string {
  const isParticle = isLast || kana === "を";
  return TIMING_MARKS[kana] ?? (isParticle ? convertKanaToRomaji(kana) : null) ?? toRomaji(kana);
}
