import type * as Api from "@/data/generated";

import { FREE_UNIT, PAID_UNIT } from "./course";
import { ACTIVE_ENTITLEMENT, FREE_ENTITLEMENT } from "./fixtures";
import { defineRoute, type Route } from "./inMemoryApi";

/** A free learner whom any proof subscribes, and whose trials open their lessons. */
export function createBillingRoutes(): Route[] {
  let entitlement = FREE_ENTITLEMENT;
  const trialLessonIds = new Set<string>();
  const applyTrial = (lesson: Api.LessonSummary): Api.LessonSummary =>
    trialLessonIds.has(lesson.id)
      ? { ...lesson, requiresSubscription: false, isLocked: false, canTryFree: false }
      : lesson;
  return [
    defineRoute<Api.GetEntitlementData, Api.EntitlementResponse>(
      "GET",
      "/entitlement",
      () => entitlement,
    ),
    defineRoute<Api.SubmitPurchaseData, Api.EntitlementResponse>("POST", "/purchases", () => {
      entitlement = ACTIVE_ENTITLEMENT;
      return entitlement;
    }),
    defineRoute<Api.StartLessonTrialData, void>(
      "POST",
      "/lessons/{lesson_id}/trial",
      ({ path }) => void trialLessonIds.add(path.lesson_id),
    ),
    defineRoute<Api.ListUnitsData, Api.ListUnitsResponse>("GET", "/catalogue/units", () => [
      FREE_UNIT,
      { ...PAID_UNIT, lessons: PAID_UNIT.lessons.map(applyTrial) },
    ]),
  ];
}
