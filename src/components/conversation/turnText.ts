import { containsRomaji, convertRomajiToKana } from "@/utils/romaji";

const LATIN_WORD = /([a-zà-öø-ž][a-zà-öø-ž0-9'’-]*)/i;
/** An IME turns these letters into kana, but romaji as people write it has none of them. */
const NON_ROMAJI_LETTER = /[lqvx]|c(?!h)|[tw]h|[^a-zāīūēōâîûêô0-9'’-]/i;
/** Nguyen, WiFi and N3 convert to kana, but no Japanese word is written like them. */
const FOREIGN_SPELLING = /^N[^aiueoy]|^[A-Z].*(ye|[A-Z0-9])/;
/** With one of these, a sentence is Japanese despite a loan: "coffee ga suki desu". */
const ROMAJI_GRAMMAR = /\b(wa|ga|wo|kudasai)\b|(desu|masu|mashita|masen)\b/;
const CAPITAL = /^[A-ZÀ-Þ]/;
const FOLLOWS_NAME = /^\s*((desu|da|de|e|ga|kara|ni|o|san|to|wa)\b|[A-Z])/;
/** An IME reads this hyphen as a long vowel. */
const HONORIFIC_HYPHEN = /-(?=(san|sama|chan|kun|sensei)\b)/g;
const LEADING_PARTICLE = /^ (wa|o|e)\b/;
const IME_PARTICLES: Record<string, string> = { wa: "ha", o: "wo", e: "he" };
const JAPANESE_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff]/;

function isRomaji(word: string): boolean {
  return !NON_ROMAJI_LETTER.test(word) && !containsRomaji(convertRomajiToKana(word));
}

/** A capital at the start of a sentence marks a name only if Japanese or a surname follows it. */
function isName(word: string, textBefore: string, textAfter: string): boolean {
  return CAPITAL.test(word) && (textBefore !== "" || FOLLOWS_NAME.test(textAfter));
}

/** Text that follows a name starts with a space, and its first word can be a particle. */
function convertBetweenNames(text: string): string {
  return convertRomajiToKana(text.replace(LEADING_PARTICLE, (word) => IME_PARTICLES[word.trim()]!));
}

/**
 * Converts romaji to kana, keeping names such as Sam. English is left as typed, so that the partner
 * can recognise it and offer a hint.
 */
export function convertTurnText(input: string): string {
  if (!containsRomaji(input)) return input.trim();
  const text = input.normalize("NFKC").trim();
  const hasJapanese = JAPANESE_CHARACTER.test(text);
  const words = text.match(new RegExp(LATIN_WORD, "gi")) ?? [];
  const isMostlyRomaji = words.filter(isRomaji).length > words.length / 2;
  const allowsLoans = hasJapanese || (isMostlyRomaji && ROMAJI_GRAMMAR.test(text));
  const hasLowercase = /[a-z]/.test(text);
  // Splitting on a capture group puts the words at the odd indexes.
  const parts = text.replace(HONORIFIC_HYPHEN, " ").split(LATIN_WORD);
  let convertedText = "";
  let pendingText = "";
  for (const [index, part] of parts.entries()) {
    const followsName = convertedText !== "" && pendingText === " ";
    const isForeign =
      (CAPITAL.test(part) && (hasJapanese || followsName)) ||
      (hasLowercase && FOREIGN_SPELLING.test(part));
    if (index % 2 === 0 || (!isForeign && isRomaji(part))) {
      pendingText += part;
      continue;
    }
    const textAfter = parts.slice(index + 1, index + 3).join("");
    if (!allowsLoans && !isName(part, convertedText + pendingText, textAfter)) return text;
    convertedText += (followsName ? " " : convertBetweenNames(pendingText)) + part;
    pendingText = "";
  }
  return convertedText + convertBetweenNames(pendingText);
}
