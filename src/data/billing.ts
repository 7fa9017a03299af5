import { queryOptions } from "@tanstack/react-query";

import type { BillingResult } from "@/services/billing";
import { getServices } from "@/services/services";

import { unitsQuery } from "./catalogue";
import { startLessonTrial, type Plan } from "./generated";
import { entitlementQuery } from "./learner";
import { queryClient } from "./queryClient";

/** On an iPhone this opens the App Store's own page; elsewhere, Apple's website. */
export const MANAGE_SUBSCRIPTION_URL = "https://apps.apple.com/account/subscriptions";

export const plansQuery = queryOptions({
  queryKey: ["plans"],
  queryFn: () => getServices().billing.getPlans(),
});

export function recheckEntitlement(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: entitlementQuery.queryKey });
}

async function cacheResult(result: BillingResult): Promise<BillingResult> {
  if (result.status === "active") {
    // Closing the store's sheet starts a check, whose answer may predate the purchase.
    await queryClient.cancelQueries({ queryKey: entitlementQuery.queryKey });
    queryClient.setQueryData(entitlementQuery.queryKey, result.entitlement);
  } else {
    void recheckEntitlement();
  }
  return result;
}

export async function purchasePlan(planId: Plan): Promise<BillingResult> {
  return cacheResult(await getServices().billing.purchase(planId));
}

export async function restorePurchases(): Promise<BillingResult> {
  return cacheResult(await getServices().billing.restore());
}

export async function startTrial(lessonId: string): Promise<void> {
  await startLessonTrial({ path: { lesson_id: lessonId } });
  await queryClient.invalidateQueries({ queryKey: unitsQuery.queryKey });
}
