import type * as Api from "@/data/generated";

import { ACCOUNT, createAnnotatedText, createId, createLine, TIMESTAMP } from "./fixtures";
import { defineRoute, type Route } from "./inMemoryApi";

const SESSION_ID = createId(600);
const FOOD_TOPIC = { slug: "food", title: "Favourite food" };

const FREE_SCENARIO: Api.ScenarioResponse = {
  slug: "first-meeting",
  title: "Nice to meet you",
  description: "Someone comes over to say hello.",
  level: "beginner",
  register: "polite",
  goalLabels: ["Give your name"],
  bestGoalCount: 0,
  colour: "indigo",
  coverKanji: "会",
  requiresSubscription: false,
};

const SCENARIO_CATALOGUE: Api.ScenarioCatalogue = {
  isScripted: true,
  freeChat: {
    partnerName: "Yui",
    register: "polite",
    topicOfDay: FOOD_TOPIC,
    topics: [FOOD_TOPIC, { slug: "music", title: "Music" }],
  },
  scenarios: [
    FREE_SCENARIO,
    {
      ...FREE_SCENARIO,
      slug: "weekend-plans",
      title: "Weekend plans",
      register: "casual",
      requiresSubscription: true,
    },
  ],
};

const PAST_TENSE_ISSUE: Api.Issue = {
  type: "grammar",
  issueCode: "adjective_past",
  span: "楽しいでした",
  suggestion: "楽しかったです",
  note: "For the past, swap the last い for かった.",
  startOffset: 0,
  endOffset: 6,
  startSeconds: null,
  endSeconds: null,
};

const CORRECTION_LINE: Api.Line = {
  ...createLine(PAST_TENSE_ISSUE.suggestion, "It was fun.", "tanoshikatta desu"),
  phrases: [
    {
      words: [
        {
          segments: [
            { text: "楽", furigana: "たの" },
            { text: "しかったです", furigana: null },
          ],
          lemma: null,
        },
      ],
    },
  ],
};

export function createTurn(index: number, jp: string): Api.TurnResponse {
  const isPartner = index % 2 === 0;
  const hasIssue = jp.startsWith(PAST_TENSE_ISSUE.span);
  return {
    id: createId(610 + index),
    sessionId: SESSION_ID,
    role: isPartner ? "ai" : "user",
    jp,
    reading: jp,
    en: null,
    text: createAnnotatedText(jp),
    audioKeys: isPartner ? ["reply.m4a"] : [],
    isChecked: !isPartner,
    issues: hasIssue ? [PAST_TENSE_ISSUE] : [],
    correction: hasIssue ? PAST_TENSE_ISSUE.suggestion : null,
    correctionLine: hasIssue ? CORRECTION_LINE : null,
    attemptId: null,
    createdAt: TIMESTAMP,
  };
}

export const SESSION: Api.SessionResponse = {
  id: SESSION_ID,
  userId: ACCOUNT.id,
  scenario: FREE_SCENARIO.slug,
  title: FREE_SCENARIO.title,
  description: FREE_SCENARIO.description,
  register: "polite",
  colour: "indigo",
  coverKanji: "会",
  state: "active",
  goals: [{ slug: "name", label: "Give your name", isCompleted: false }],
  turnCount: 1,
  maxTurnCount: 40,
  requiresSubscription: false,
  startedAt: TIMESTAMP,
  endedAt: null,
  isScripted: true,
  turns: [createTurn(0, "お名前は？")],
  hints: [createLine("サムです。", "I'm Sam.")],
};

const SUMMARY: Api.SummaryResponse = {
  replyCount: 2,
  spokenCount: 1,
  cleanCount: 1,
  corrections: [
    {
      jp: PAST_TENSE_ISSUE.span,
      issues: [PAST_TENSE_ISSUE],
      line: createLine(PAST_TENSE_ISSUE.suggestion, "It was fun."),
    },
  ],
  phrases: [createLine("カナダから来ました。", "I'm from Canada.")],
};

/** Holds one session, whose partner gives the same reply to every turn and completes every goal. */
export function createConversationRoutes(initialSession?: Api.SessionResponse): Route[] {
  let session = initialSession ?? SESSION;
  let isStarted = initialSession !== undefined;
  return [
    defineRoute<Api.ListScenariosData, Api.ScenarioCatalogue>(
      "GET",
      "/scenarios",
      () => SCENARIO_CATALOGUE,
    ),
    defineRoute<Api.ListSessionsData, Api.SessionPage>("GET", "/sessions", ({ query }) => {
      const items = isStarted && query.state === session.state ? [session] : [];
      return { items, totalCount: items.length };
    }),
    defineRoute<Api.CreateSessionData, Api.SessionResponse>("POST", "/sessions", () => {
      isStarted = true;
      return session;
    }),
    defineRoute<Api.GetSessionData, Api.SessionResponse>(
      "GET",
      "/sessions/{session_id}",
      () => session,
    ),
    defineRoute<Api.CreateTurnData, Api.SessionResponse>(
      "POST",
      "/sessions/{session_id}/turns",
      ({ body }) => {
        const turns = [
          ...session.turns,
          { ...createTurn(session.turns.length, body.jp), id: body.id },
          createTurn(session.turns.length + 1, "いいですね。"),
        ];
        const goals = session.goals.map((goal) => ({ ...goal, isCompleted: true }));
        session = { ...session, turns, goals, turnCount: turns.length };
        return session;
      },
    ),
    defineRoute<Api.TranslateTurnData, Api.TranslationResponse>(
      "POST",
      "/sessions/{session_id}/turns/{turn_id}/translation",
      () => ({ en: "What's your name?" }),
    ),
    defineRoute<Api.EndSessionData, Api.SessionResponse>(
      "POST",
      "/sessions/{session_id}/end",
      () => {
        session = { ...session, state: "ended", endedAt: TIMESTAMP, hints: [] };
        return session;
      },
    ),
    defineRoute<Api.GetSessionSummaryData, Api.SummaryResponse>(
      "GET",
      "/sessions/{session_id}/summary",
      () => SUMMARY,
    ),
  ];
}
