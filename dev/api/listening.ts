import type * as Api from "@/data/generated";

import { createLine } from "./fixtures";
import { defineRoute, type Route } from "./inMemoryApi";

const SOUND = createLine("おと", "sound", "oto");
const HUSBAND = createLine("おっと", "husband", "otto");

const QUESTION: Api.ListeningQuestion = {
  prompt: HUSBAND,
  options: [SOUND, HUSBAND].map((line) => ({ line, pitch: [] })),
  answerIndex: 1,
  note: null,
};

const KANA: Api.KanaCell = {
  hiragana: "や",
  katakana: "ヤ",
  romaji: "ya",
  audioKey: "ya.m4a",
  isSynthetic: true,
};

/** Every round has two questions, in both of which おっと is played. */
export function createListeningRoutes(): Route[] {
  return [
    defineRoute<Api.CreateListeningRoundData, Api.ListeningRound>(
      "POST",
      "/listening/rounds",
      () => ({
        questions: [QUESTION, QUESTION],
      }),
    ),
    defineRoute<Api.GetKanaChartData, Api.KanaChart>("GET", "/kana", () => ({
      sections: [{ title: "Basic sounds", rows: [[KANA, null]] }],
    })),
  ];
}
