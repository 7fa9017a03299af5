import { isSoundOf, isSpellingOf } from "../spelling";

describe("isSoundOf", () => {
  it.each([
    ["ohayo gozaimasu", "おはようございます。"],
    ["soo desu ne", "そうですね。"],
    ["watashiwasamudesu", "わたしはサムです。"],
    ["nanninimasuka", "なんにんいますか。"],
    ["kōhī", "コーヒー"],
    ["kohi", "コーヒー"],
    ["shingo o migi", "しんごうをみぎ"],
    ["e, hontō?", "えっ、ほんとう？"],
  ])("accepts %s for %s", (typedText, expectedText) => {
    expect(isSoundOf(typedText, expectedText)).toBe(true);
  });

  it.each([
    ["mate", "まって"],
    ["konichiwa", "こんにちは"],
    ["kawai", "かわいい"],
    ["寒い", "暑い"],
  ])("rejects %s for %s", (typedText, expectedText) => {
    expect(isSoundOf(typedText, expectedText)).toBe(false);
  });
});

it.each([
  ["pātī", "パーティー"],
  ["paatii", "パーティー"],
  ["merodī", "メロディー"],
  ["tizu", "ちず"],
])("accepts %s as a spelling of %s", (typedText, expectedText) => {
  expect(isSpellingOf(typedText, expectedText)).toBe(true);
});
