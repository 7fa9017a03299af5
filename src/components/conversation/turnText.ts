import { containsRomaji, convertRomajiToKana } from "@/utils/romaji";

const LATIN_WORD = /([a-zāīūēōâîûêô][a-zāīūēōâîûêô'’-]*)/i;
/** An IME turns these letters into kana, but romaji as people write it has none of them. */
const NON_ROMAJI_LETTER = /[lqvx]|c(?!h)|[tw]h/i;
const FOLLOWS_NAME = /^\s*(desu|da|to|san)\b/;
const JAPANESE_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff]/;

function isRomaji(word: string): boolean {
  return !NON_ROMAJI_LETTER.test(word) && !containsRomaji(convertRomajiToKana(word));
}

/** A capital at the start of a sentence marks a name only if Japanese follows it. */
function isName(word: string, textBefore: string, textAfter: string): boolean {
  if (!/^[A-Z]/.test(word)) return false;
  return textBefore !== "" || FOLLOWS_NAME.test(textAfter);
}

/**
 * Converts romaji to kana, keeping names such as Sam. English is left as typed, so that the partner
 * can recognise it and offer a hint.
 */
export function convertTurnText(input: string): string {
  if (!containsRomaji(input)) return input.trim();
  const text = input.normalize("NFKC").trim();
  const hasJapanese = JAPANESE_CHARACTER.test(text);
  // Splitting on a capture group puts the words at the odd indexes.
  const parts = text.split(LATIN_WORD);
  let convertedText = "";
  let pendingText = "";
  for (const [index, part] of parts.entries()) {
    if (index % 2 === 0 || isRomaji(part)) {
      pendingText += part;
      continue;
    }
    const textAfter = parts.slice(index + 1, index + 3).join("");
    if (!hasJapanese && !isName(part, convertedText + pendingText, textAfter)) return text;
    convertedText += convertRomajiToKana(pendingText) + part;
    pendingText = "";
  }
  return convertedText + convertRomajiToKana(pendingText);
}
