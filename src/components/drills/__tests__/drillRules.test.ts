import * as fc from "fast-check";

import { createCard } from "@dev/api/reviews";

import { createBlank } from "../blanks";
import { areInterchangeable } from "../drillItems";
import { buildMatchingRounds } from "../matchingRounds";
import { buildReadingQuestions } from "../readingQuestions";
import { isAnswerCorrect } from "../typedAnswers";

/** Parses words such as "食[た]べた=食べる": furigana in brackets, and the lemma after "=". */
function parseExample(notation) {
  const words = notation.split(" ").map((word) => {
    const [surface, lemma] = word.split("=");
    const matches = surface.matchAll(/(\p{Script=Han}+)\[(.+?)\]|\P{Script=Han}+/gu);
    const segments = [...matches].map(([text, kanji, furigana]) =>
      kanji ? { text: kanji, furigana } : { text, furigana: null },
    );
    return { segments, lemma: lemma ?? segments.map(({ text }) => text).join("") };
  });
  return { phrases: [{ words }], meaning: notation };
}

function createItem(word, reading, { example = "", romaji = "", meaning = word } = {}) {
  const card = createCard(0, { word, reading, meaning });
  const line = { ...card.line, romaji };
  return { ...card, id: word, line, example: example ? parseExample(example) : null };
}

function checkAnswer(typedText, word, reading, romaji) {
  const item = createItem(word, reading, { romaji });
  return isAnswerCorrect(typedText, { item, text: word, reading });
}

describe("a typed answer", () => {
  it.each(["hon", "HON", "ｈｏｎ", "ほん", "ホン", "ﾎﾝ", "本　", "honn"])(
    "accepts %s for 本",
    (text) => {
      expect(checkAnswer(text, "本", "ほん", "hon")).toBe(true);
    },
  );

  it.each(["げーむ", "ge-mu", "gēmu", "geemu", "ｹﾞｰﾑ"])("accepts %s for ゲーム", (text) => {
    expect(checkAnswer(text, "ゲーム", "ゲーム", "gēmu")).toBe(true);
  });

  it.each([
    ["konnichiwa", "こんにちは", "こんにちは"],
    ["gakkō e", "学校へ", "がっこうへ"],
    ["gakkou e", "学校へ", "がっこうへ"],
    ["kin'en", "禁煙", "きんえん"],
    ["kin’en", "禁煙", "きんえん"],
    ["ōkii", "大きい", "おおきい"],
    ["kōhī", "コーヒー", "コーヒー"],
    ["matcha", "抹茶", "まっちゃ"],
    ["tsuzuku", "続く", "つづく"],
    ["kiotsukete", "気をつけて", "きをつけて"],
  ])("accepts the romaji %s for %s", (text, word, reading) => {
    expect(checkAnswer(text, word, reading, "")).toBe(true);
  });

  it.each([
    ["びよういん", "病院", "びょういん", "byōin"],
    ["kinen", "禁煙", "きんえん", "kin'en"],
    ["gakko", "学校", "がっこう", "gakkō"],
    ["げむ", "ゲーム", "ゲーム", "gēmu"],
    ["おうきい", "大きい", "おおきい", "ōkii"],
    ["ぼん", "本", "ほん", "hon"],
    ["。", "本", "ほん", "hon"],
  ])("rejects %s for %s", (text, word, reading, romaji) => {
    expect(checkAnswer(text, word, reading, romaji)).toBe(false);
  });

  it.each(["食べました", "たべました", "tabemashita", "食べる", "taberu"])(
    "accepts %s for a conjugated word",
    (text) => {
      const item = createItem("食べる", "たべる", { example: "もう 食[た]べました=食べる 。" });
      expect(isAnswerCorrect(text, createBlank(item))).toBe(true);
    },
  );
});

describe("a blank", () => {
  it.each([
    ["食べる", "もう 食[た]べました=食べる 。", "もう＿＿＿。", "たべました"],
    ["注文する", "注文[ちゅうもん] した=する よ", "＿＿＿よ", "ちゅうもんした"],
    ["お腹が空く", "お 腹[なか] 空[す]いた=空く 。", "＿＿＿。", "おなかすいた"],
    ["断る", "断[ことわ]れない=断れる よ", "＿＿＿よ", "ことわれない"],
    ["いい", "かわいい し いい ね", "かわいいし＿＿＿ね", "いい"],
    ["すみません", "あ すみ=すむ ません=ます 。", "あ＿＿＿。", "すみません"],
  ])("replaces %s in its sentence", (word, example, expectedText, expectedReading) => {
    const { sentence, reading } = createBlank(createItem(word, word, { example }));
    expect([sentence.text, reading]).toEqual([expectedText, expectedReading]);
  });

  it("has romaji for every word but its own", () => {
    const example = "私[わたし] は 水[みず] を 飲[の]みます=飲む 。";
    expect(createBlank(createItem("水", "みず", { example })).sentence.romaji).toBe(
      "watashi wa ___ o nomimasu",
    );
  });

  it("is not made for a card without an example", () => {
    expect(createBlank(createItem("本", "ほん"))).toBeNull();
  });
});

describe("matching rounds", () => {
  const createItems = (count) =>
    Array.from("あいうえおかきく".slice(0, count), (kana) => createItem(kana, kana));

  it.each([
    [1, []],
    [2, [2]],
    [5, [5]],
    [6, [5, 5]],
  ])("of %i items have the sizes %j", (count, expectedSizes) => {
    expect(buildMatchingRounds(createItems(count)).map(({ length }) => length)).toEqual(
      expectedSizes,
    );
  });

  it.each([
    [
      "a meaning",
      createItem("私", "わたし", { meaning: "I; me" }),
      createItem("僕", "ぼく", { meaning: "I (male)" }),
    ],
    ["a reading", createItem("雨", "あめ"), createItem("飴", "あめ")],
  ])("separate words that share %s", (_, first, second) => {
    const rounds = buildMatchingRounds([first, second, createItem("本", "ほん")]);
    expect(rounds.map((round) => round.map(({ word }) => word))).toEqual([
      [first.word, "本"],
      [second.word, "本"],
    ]);
  });

  it("never hold two interchangeable items", () => {
    const meanings = fc.array(fc.constantFrom("a", "b", "c", "d", "e", "f", "a; b"));
    fc.assert(
      fc.property(meanings, (values) => {
        const items = values.map((meaning, index) =>
          createItem(`${index}`, `${index}`, { meaning }),
        );
        return buildMatchingRounds(items).every((round) =>
          round.every(
            (item) => round.filter((other) => areInterchangeable(item, other)).length === 1,
          ),
        );
      }),
    );
  });
});

it("does not offer a synonym's meaning as a wrong reading choice", () => {
  const items = [
    createItem("私", "わたし", { meaning: "I; me" }),
    createItem("僕", "ぼく", { meaning: "I (male)" }),
    createItem("本", "ほん", { meaning: "book" }),
  ];

  const questions = buildReadingQuestions({ items, kanji: [], lesson: null });

  expect(questions.find(({ item }) => item.word === "私").choices.sort()).toEqual([
    "I; me",
    "book",
  ]);
});
