import { createTextMatcher } from "../search";

const SCHOOL = {
  text: "学校へ行く",
  reading: "がっこうへいく",
  romaji: "gakkō e iku",
  meaning: "Go to school",
};
const SYMBOLS = { text: "𠮟る🙂", reading: "しかる🙂", romaji: "shikaru", meaning: "100% c++ a_b" };

it.each(["学校　", "がっこう", "ｶﾞｯｺｳ", "gakkō e", "gakkou e", "GAKKO", "gakkouhe", "SCHOOL", ""])(
  "matches %j to 学校へ行く",
  (search) => expect(createTextMatcher(search)(SCHOOL)).toBe(true),
);

it.each(["%", "_", "c++", "𠮟", "🙂"])("treats %j as text", (search) => {
  expect([SCHOOL, SYMBOLS].filter(createTextMatcher(search))).toEqual([SYMBOLS]);
});

it("does not match かっこう to がっこう", () => {
  expect(createTextMatcher("かっこう")(SCHOOL)).toBe(false);
});
