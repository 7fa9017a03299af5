import { z } from "zod";

import {
  zGetEntitlementResponse,
  zGetInsightsResponse,
  zGetKanaChartResponse,
  zGetProfileResponse,
  zGetTodayResponse,
  zListDueCardsResponse,
  zListLessonKanjiResponse,
  zListProgressResponse,
  zListScenariosResponse,
  zListSessionsResponse,
  zListUnitsResponse,
  zSavedPhraseResponse,
} from "./generated/zod.gen";

// The queries that survive a restart, by the first element of their key, with their data's schema.

export const CATALOGUE_SCHEMAS: Record<string, z.ZodType> = {
  kanaChart: zGetKanaChartResponse,
  units: zListUnitsResponse,
};

export const LEARNER_SCHEMAS: Record<string, z.ZodType> = {
  activeSessions: zListSessionsResponse,
  entitlement: zGetEntitlementResponse,
  insights: zGetInsightsResponse,
  lessonKanji: zListLessonKanjiResponse,
  profile: zGetProfileResponse,
  progress: zListProgressResponse,
  scenarios: zListScenariosResponse,
  today: zGetTodayResponse,
};

// These grow to megabytes. Each has its own file, so that no other query's change serialises it.

export const DUE_CARD_SCHEMAS: Record<string, z.ZodType> = { dueCards: zListDueCardsResponse };

export const SAVED_PHRASE_SCHEMAS: Record<string, z.ZodType> = {
  savedPhrases: z.array(zSavedPhraseResponse),
};
