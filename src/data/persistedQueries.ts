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
  dueCards: zListDueCardsResponse,
  entitlement: zGetEntitlementResponse,
  insights: zGetInsightsResponse,
  lessonKanji: zListLessonKanjiResponse,
  profile: zGetProfileResponse,
  progress: zListProgressResponse,
  savedPhrases: z.array(zSavedPhraseResponse),
  scenarios: zListScenariosResponse,
  today: zGetTodayResponse,
};
