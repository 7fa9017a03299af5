import type * as Api from "@/data/generated";

import { createAccountRoutes } from "./account";
import { createConversationRoutes } from "./conversations";
import { ATTEMPT, FREE_UNIT, LESSON, PAID_UNIT, PROGRESS } from "./course";
import { createDictionaryRoutes } from "./dictionary";
import { ACCOUNT, FREE_ENTITLEMENT, PROFILE, SIGN_IN, TODAY, TOKENS } from "./fixtures";
import { defineRoute, type Route } from "./inMemoryApi";
import { createPhraseRoutes } from "./phrases";
import { createReviewRoutes } from "./reviews";

/** A free beginner who has finished Onboarding and nothing else. */
export function createDefaultRoutes(): Route[] {
  const progressByLesson = new Map<string, Api.LessonProgressResponse>();
  return [
    ...createAccountRoutes(),
    ...createConversationRoutes(),
    ...createDictionaryRoutes(),
    ...createPhraseRoutes(),
    ...createReviewRoutes(),
    defineRoute<Api.SignUpData, Api.SignUpResponse>("POST", "/auth/signup", () => ({
      ...SIGN_IN,
      hasProfile: false,
    })),
    defineRoute<Api.LogInData, Api.LogInResponse>("POST", "/auth/login", () => SIGN_IN),
    defineRoute<Api.RequestCodeData, void>("POST", "/auth/code/request", () => {}),
    defineRoute<Api.VerifyCodeData, Api.VerifyCodeResponse>(
      "POST",
      "/auth/code/verify",
      () => SIGN_IN,
    ),
    defineRoute<Api.RefreshTokensData, Api.TokenResponse>("POST", "/auth/refresh", () => TOKENS),
    defineRoute<Api.LogOutData, void>("POST", "/auth/logout", () => {}),
    defineRoute<Api.GetAccountData, Api.AccountResponse>("GET", "/account", () => ACCOUNT),
    defineRoute<Api.GetProfileData, Api.ProfileResponse>("GET", "/profile", () => PROFILE),
    defineRoute<Api.SaveProfileData, Api.ProfileResponse>("PUT", "/profile", ({ body }) => ({
      ...PROFILE,
      ...body,
    })),
    defineRoute<Api.GetEntitlementData, Api.EntitlementResponse>(
      "GET",
      "/entitlement",
      () => FREE_ENTITLEMENT,
    ),
    defineRoute<Api.GetTodayData, Api.TodayResponse>("GET", "/today", () => TODAY),
    defineRoute<Api.ListUnitsData, Api.ListUnitsResponse>("GET", "/catalogue/units", () => [
      FREE_UNIT,
      PAID_UNIT,
    ]),
    defineRoute<Api.GetLessonData, Api.LessonResponse>(
      "GET",
      "/lessons/{lesson_id}",
      ({ path }) => ({ ...LESSON, id: path.lesson_id }),
    ),
    defineRoute<Api.ListProgressData, Api.ListProgressResponse>("GET", "/progress", () => [
      ...progressByLesson.values(),
    ]),
    defineRoute<Api.SaveProgressData, Api.LessonProgressResponse>(
      "PUT",
      "/progress",
      ({ body }) => {
        const progress = {
          ...PROGRESS,
          lessonId: body.lessonId,
          state: body.state,
          stepIndex: body.stepIndex,
        };
        progressByLesson.set(body.lessonId, progress);
        return progress;
      },
    ),
    defineRoute<Api.RecordPracticeEventsData, void>("POST", "/practice-events", () => {}),
    defineRoute<Api.UploadRecordingData, Api.UploadResponse>("POST", "/media", () => ({
      key: "recording.m4a",
    })),
    defineRoute<Api.GetMediaData, never>("GET", "/media/{key}", () => new Response("audio")),
    defineRoute<Api.CreateAttemptData, Api.AttemptResponse>("POST", "/attempts", ({ body }) => ({
      ...ATTEMPT,
      id: body.id,
    })),
  ];
}
