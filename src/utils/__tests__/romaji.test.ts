import { convertKanaToRomaji, convertRomajiToKana, convertSpanToRomaji } from "../romaji";

it.each([
  ["hon", "ほん"],
  ["HON", "ほん"],
  ["ｈｏｎ", "ほん"],
  ["honn", "ほん"],
  ["gozaimas", "ございます"],
  ["genki des ka", "げんきですか"],
  ["onna", "おんな"],
  ["ge-mu", "げーむ"],
  ["konnichiwa", "こんにちは"],
  ["gakkō e", "がっこうへ"],
  ["gakkou e", "がっこうへ"],
  ["kin'en", "きんえん"],
  ["kin’en", "きんえん"],
  ["matcha", "まっちゃ"],
  ["shimbun", "しんぶん"],
  ["watashi wa mizu o nomimasu.", "わたしはみずをのみます。"],
  ["e, hontō?", "え、ほんとう？"],
  [" 本を読む。　", "本を読む。"],
])("converts %s to %s", (text, expectedKana) => {
  expect(convertRomajiToKana(text)).toBe(expectedKana);
});

it.each([
  ["まって", "matte"],
  ["コーヒー", "koohii"],
  ["こんにちは", "konnichiwa"],
  ["パーティー", "paatii"],
  ["ソファー", "sofaa"],
  ["は", "wa"],
  ["を", "o"],
  ["はは", "haha"],
  ["待って", null],
])("romanises %s as %s", (word, expectedRomaji) => {
  expect(convertKanaToRomaji(word)).toBe(expectedRomaji);
});

describe("convertSpanToRomaji", () => {
  const segments = [
    { text: "日", furigana: "ひ" },
    { text: "今日", furigana: "きょう" },
    { text: "寒", furigana: "さむ" },
  ];
  const sources = [null, { phrases: [{ words: [{ segments }] }] }];

  it.each([
    ["寒かった", "samukatta"],
    ["今日は", "kyouwa"],
    ["あ＼め", "a＼me"],
    ["暑かった", null],
  ])("converts %s to %s", (span, expected) => {
    expect(convertSpanToRomaji(span, sources)).toBe(expected);
  });

  it.each([
    ["おはよう", "ohayō gozaimasu.", "ohayō"],
    ["おもう", "sō omou.", "omou"],
    ["ではない", "sō de wa nai.", "de wa nai"],
    ["こんばんは。", "konbanwa.", "konbanwa"],
    ["は", "haha wa genki.", "wa"],
  ])("spells %s as in its sentence, %s", (span, romaji, expected) => {
    expect(convertSpanToRomaji(span, [{ phrases: [], romaji }])).toBe(expected);
  });
});
