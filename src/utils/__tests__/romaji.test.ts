import { convertRomajiToKana } from "../romaji";

it.each([
  ["hon", "ほん"],
  ["HON", "ほん"],
  ["ｈｏｎ", "ほん"],
  ["honn", "ほん"],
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
