import { romaniseBeats } from "../beatRomaji";

it.each([
  ["お は よ う", "ohayō gozaimasu.", "o ha yo –"],
  ["お も う", "omou", "o mo u"],
  ["は は は", "haha wa", "ha ha wa"],
  ["で は な い", "de wa nai", "de wa na i"],
  ["カ フェ は", "kafe wa", "ka fe wa"],
  ["パ ー ティ ー", "pātī", "pa – ti –"],
  ["ま っ て", "matte", "ma · te"],
  ["コ ー ヒ ー を", "kōhī o", "ko – hi – o"],
])("romanises the beats %s as in %s", (morae, sentenceRomaji, expected) => {
  expect(romaniseBeats(morae.split(" "), sentenceRomaji).join(" ")).toBe(expected);
});

it("romanises by spelling the beats that are not in the sentence", () => {
  expect(romaniseBeats(["ま", "", "を"], "matte")).toEqual(["ma", "", "o"]);
});
