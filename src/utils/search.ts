import { containsRomaji, convertRomajiToKana } from "./romaji";
import { countCodePoints } from "./text";

/** The API's limit on search text. */
const MAXIMUM_SEARCH_LENGTH = 100;
const KATAKANA_OFFSET = "ア".charCodeAt(0) - "あ".charCodeAt(0);

type SearchableText = { text: string; reading: string; romaji: string; meaning: string | null };

/** Validated rather than enforced with `maxLength`, which would break an IME's composition. */
export function validateSearch(search: string): string | undefined {
  return countCodePoints(search) > MAXIMUM_SEARCH_LENGTH
    ? `Search for at most ${MAXIMUM_SEARCH_LENGTH} characters.`
    : undefined;
}

/** Ignores width, case, spaces, Japanese punctuation and the choice of kana script. */
function foldSearchText(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s、。]/g, "")
    .replaceAll("’", "'")
    .replace(/[ァ-ヴ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
}

/** Lets gakkō, gakkou and gakko match each other. */
function foldRomaji(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\s'’,.?!-]/g, "")
    .replace(/o[ou]+/g, "o")
    .replace(/([aiuen])\1+/g, "$1");
}

/** Matches a search in Japanese, romaji or English against text that is on the phone. */
export function createTextMatcher(search: string): (item: SearchableText) => boolean {
  const literal = foldSearchText(search);
  const isLatin = containsRomaji(search);
  const kana = isLatin ? foldSearchText(convertRomajiToKana(search)) : literal;
  const romaji = isLatin ? foldRomaji(search) : null;
  return (item) =>
    foldSearchText(item.text).includes(literal) ||
    foldSearchText(item.meaning ?? "").includes(literal) ||
    foldSearchText(item.reading).includes(kana) ||
    (romaji !== null && foldRomaji(item.romaji).includes(romaji));
}
