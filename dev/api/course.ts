import type * as Api from "@/data/generated";

import { createAnnotatedText, createId, createLine, TIMESTAMP } from "./fixtures";

const FREE_UNIT_ID = createId(100);
const PAID_UNIT_ID = createId(200);

function createLessonSummary(unitId: string, order: number, title: string): Api.LessonSummary {
  const isPaid = unitId === PAID_UNIT_ID;
  return {
    id: createId((isPaid ? 200 : 100) + order),
    unitId,
    order,
    title,
    register: "polite",
    contentVersion: "1",
    stepCount: 6,
    headline: createAnnotatedText("ちょっとまってください。"),
    downloadBytes: 410_000,
    requiresSubscription: isPaid,
    isLocked: isPaid,
    canTryFree: isPaid && order === 1,
  };
}

export const FREE_UNIT: Api.UnitResponse = {
  id: FREE_UNIT_ID,
  theme: "meeting-people",
  order: 1,
  title: "Meeting people",
  description: "Say hello and introduce yourself.",
  level: "beginner",
  colour: "indigo",
  coverKanji: "会",
  themeWord: { word: "絵", reading: "え", pitch: [{ kana: "え", isHigh: true }] },
  freePreview: true,
  lessons: [
    createLessonSummary(FREE_UNIT_ID, 1, "Saying hello"),
    createLessonSummary(FREE_UNIT_ID, 2, "Your name"),
  ],
};

export const PAID_UNIT: Api.UnitResponse = {
  ...FREE_UNIT,
  id: PAID_UNIT_ID,
  theme: "eating-out",
  order: 2,
  title: "Eating out",
  level: "elementary",
  colour: "orange",
  coverKanji: "食",
  freePreview: false,
  lessons: [
    createLessonSummary(PAID_UNIT_ID, 1, "Getting a table"),
    createLessonSummary(PAID_UNIT_ID, 2, "Ordering for two"),
  ],
};

const TARGET = createLine(
  "ちょっとまってください。",
  "One moment, please.",
  "chotto matte kudasai",
);

const VOCAB_ITEM: Api.VocabItemResponse = {
  id: createId(120),
  lessonId: createId(101),
  word: "水",
  reading: "みず",
  meanings: ["water"],
  kanji: "水",
  exampleJp: "水をください。",
  exampleEn: "Water, please.",
  line: createLine("水", "water", "mizu"),
  pitch: [
    { kana: "み", isHigh: false },
    { kana: "ず", isHigh: true },
  ],
  example: createLine("水をください。", "Water, please."),
};

export const LESSON: Api.LessonResponse = {
  id: createId(101),
  unitId: FREE_UNIT_ID,
  order: 1,
  title: "Saying hello",
  register: "polite",
  contentVersion: "1",
  steps: [
    {
      type: "listen",
      id: createId(111),
      text: "You meet a neighbour.",
      lines: [{ ...createLine("こんにちは。", "Hello."), speaker: "Yuki" }],
    },
    {
      type: "speak",
      id: createId(112),
      mode: "repeat",
      text: TARGET.text,
      reading: TARGET.reading,
      meaning: TARGET.meaning,
      audioKey: TARGET.audioKey,
      prompt: null,
      answers: [TARGET],
      tip: null,
    },
    {
      type: "grammar",
      id: createId(113),
      text: "〜ください",
      reading: "〜ください",
      meaning: "…, please",
      pattern: createAnnotatedText("〜ください"),
      explanation: "Put it after what you want.",
      examples: [VOCAB_ITEM.example],
    },
    {
      type: "speak",
      id: createId(114),
      mode: "respond",
      text: "Ask her to wait.",
      reading: null,
      meaning: null,
      audioKey: TARGET.audioKey,
      prompt: createLine("いきましょう。", "Let's go."),
      answers: [TARGET, createLine("しょうしょうおまちください。", "One moment, please.")],
      tip: null,
    },
    {
      type: "quiz",
      id: createId(115),
      text: "What does she want?",
      audioKey: VOCAB_ITEM.example.audioKey,
      audio: VOCAB_ITEM.example,
      choices: ["Tea", "Water"],
      answerIndex: 1,
      explanation: "Mizu is water.",
    },
    { type: "vocab", id: createId(116), itemIds: [VOCAB_ITEM.id] },
  ],
  vocabulary: [VOCAB_ITEM],
  passage: {
    title: "A note",
    lines: [VOCAB_ITEM.example],
    questions: [{ question: "What is asked for?", choices: ["Water", "Tea"], answerIndex: 0 }],
  },
  audioKeys: [TARGET.audioKey, VOCAB_ITEM.example.audioKey],
};

export const PROGRESS: Api.LessonProgressResponse = {
  id: createId(130),
  lessonId: LESSON.id,
  state: "in_progress",
  stepIndex: 0,
  score: null,
  minutes: 0,
  completedAt: null,
  updatedAt: TIMESTAMP,
};

export const ATTEMPT: Api.AttemptResponse = {
  id: createId(140),
  status: "done",
  outcome: "matched",
  failureReason: null,
  transcript: "ちょっとまてください",
  annotatedTranscript: createAnnotatedText("ちょっとまてください"),
  score: 82,
  issues: [
    {
      type: "pronunciation",
      issueCode: "geminate",
      span: "まて",
      suggestion: "まって",
      note: "Hold a silent beat before “te”.",
      startOffset: 4,
      endOffset: 7,
      startSeconds: 0.5,
      endSeconds: 0.8,
    },
  ],
  morae: [],
  audioSeconds: 2,
  targetIndex: 0,
  correction: null,
  lessonId: null,
  stepId: null,
  sessionId: null,
  audioKey: "recording.m4a",
  targetText: TARGET.text,
  target: TARGET,
  previousScore: null,
  createdAt: TIMESTAMP,
};
