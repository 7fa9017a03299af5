import { isKana } from "wanakana";

import { containsRomaji, convertRomajiToKana } from "@/utils/romaji";
import { countCodePoints } from "@/utils/text";

/** The API's limit on each field of a personal phrase. */
const MAXIMUM_FIELD_LENGTH = 500;
const KANJI = /[々\u3400-\u9fff\u{20000}-\u{323af}]/u;

export type PhraseDraft = { jp: string; reading: string; meaning: string; note: string };
export type DraftErrors = Partial<Record<keyof PhraseDraft, string>>;

function containsJapanese(text: string): boolean {
  return KANJI.test(text) || Array.from(text.normalize("NFKC")).some((letter) => isKana(letter));
}

/** Converts text that is all romaji. Latin letters among Japanese are meant, as in LINEで送る. */
export function convertTypedJapanese(text: string): string {
  if (containsJapanese(text)) return text.trim();
  const kana = convertRomajiToKana(text);
  return containsRomaji(kana) ? text.trim() : kana;
}

export function isJapanesePhrase(jp: string): boolean {
  return containsJapanese(jp) && countCodePoints(jp) <= MAXIMUM_FIELD_LENGTH;
}

/** The checks that work offline. Whether the reading fits the Japanese is the server's to say. */
export function validateDraft(draft: PhraseDraft): DraftErrors {
  const errors: DraftErrors = {};
  if (!containsJapanese(draft.jp)) errors.jp = "Write the phrase in Japanese or romaji.";
  if (KANJI.test(draft.reading)) errors.reading = "Write the reading in kana or romaji.";
  if (draft.meaning === "") errors.meaning = "Add what it means, so you can find it later.";
  for (const field of ["jp", "reading", "meaning", "note"] as const) {
    if (countCodePoints(draft[field]) > MAXIMUM_FIELD_LENGTH) {
      errors[field] = `Use at most ${MAXIMUM_FIELD_LENGTH} characters.`;
    }
  }
  return errors;
}
