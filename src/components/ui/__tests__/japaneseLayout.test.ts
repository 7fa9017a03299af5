import { attachPunctuation, findOverhangingSegments, fitFontSize } from "../japaneseLayout";

function createWord(text, furigana = null, lemma = text) {
  return { lemma, segments: [{ text, furigana }] };
}

const GREETING = createWord("おはようございます");
const FULL_STOP = createWord("。", null, null);

it("pairs a word with all the punctuation after it", () => {
  expect(attachPunctuation([GREETING, FULL_STOP, createWord("」", null, null)])).toEqual([
    { word: GREETING, punctuation: "。」" },
  ]);
});

it.each([
  ["keeps a size that fits", 400, 36],
  ["shrinks to less than an exact fit", 350, 34],
  ["shrinks by half at most", 100, 18],
])("fitFontSize %s", (_, lineWidth, expected) => {
  const text = { phrases: [{ words: [GREETING, FULL_STOP] }] };
  expect(fitFontSize(text, "furigana", 36, lineWidth)).toBe(expected);
});

it.each([
  ["kanji", 36],
  ["furigana", 36],
  ["kana", 19],
])("fitFontSize measures a word in the %s script", (script, expected) => {
  const text = { phrases: [{ words: [createWord("会社員", "かいしゃいん")] }] };
  expect(fitFontSize(text, script, 36, 120)).toBe(expected);
});

it("lets furigana overhang neighbours that have none", () => {
  const word = createWord("卵", "たまご");
  const text = { phrases: [{ words: [word, createWord("が")] }] };
  expect([...findOverhangingSegments(text)]).toEqual(word.segments);
});

it("keeps furigana from overhanging the furigana of the next phrase", () => {
  const words = [createWord("毎日", "まいにち"), createWord("卵", "たまご")];
  const text = { phrases: words.map((word) => ({ words: [word] })) };
  expect([...findOverhangingSegments(text)]).toEqual([]);
});
