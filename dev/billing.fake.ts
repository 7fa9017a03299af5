import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { randomUUID } from "expo-crypto";

import type { Plan } from "@/data/generated";
import { createStoreBilling } from "@/data/storeBilling";
import { PLAN_MONTHS } from "@/services/billing";
import type { StoreKit, StoreProof } from "@/services/storeKit";

const BUNDLE_ID = "app.hanaseba";
const PRICES: Record<Plan, number> = { three_month: 29.99, six_month: 49.99 };

type FakeSettings = {
  /** Of the next purchase or restore. A pending purchase waits for `approvePurchase`. */
  outcome: "succeed" | "fail" | "cancel" | "pending";
  prices: "available" | "loading" | "failing" | "unavailable";
  /** Replaces the plan's length. */
  periodDays: number | null;
  willRenew: boolean;
};

/** Unsigned JSON in the App Store's format, which only the dev server accepts. */
function createProof(planId: Plan, userId: string, settings: FakeSettings): StoreProof {
  const now = Date.now();
  const subscriptionId = randomUUID();
  const expiry =
    settings.periodDays === null
      ? addMonths(now, PLAN_MONTHS[planId])
      : addDays(now, settings.periodDays);
  const common = { originalTransactionId: subscriptionId, environment: "Sandbox", signedDate: now };
  return {
    subscriptionId,
    signedTransaction: JSON.stringify({
      ...common,
      transactionId: subscriptionId,
      bundleId: BUNDLE_ID,
      productId: `${BUNDLE_ID}.${planId}`,
      appAccountToken: userId,
      purchaseDate: now,
      expiresDate: expiry.getTime(),
    }),
    signedRenewalInfo: JSON.stringify({ ...common, autoRenewStatus: Number(settings.willRenew) }),
  };
}

/** The real BillingService over a store in memory, which forgets its purchases on a reload. */
export function createFakeBilling() {
  const settings: FakeSettings = {
    outcome: "succeed",
    prices: "available",
    periodDays: null,
    willRenew: true,
  };
  const proofs: StoreProof[] = [];
  const pendingProofs: StoreProof[] = [];
  const finishedSubscriptionIds = new Set<string>();
  const listeners = new Set<() => void>();

  const storeKit: StoreKit = {
    canMakePayments: () => settings.prices !== "unavailable",
    async getPrice(planId, monthCount) {
      if (settings.prices === "failing") throw new Error('settings.prices is "failing".');
      if (settings.prices === "loading") await new Promise(() => {});
      const amount = PRICES[planId];
      const displayMonthlyPrice = `$${(amount / monthCount).toFixed(2)}`;
      return { amount, displayPrice: `$${amount}`, displayMonthlyPrice };
    },
    async purchase(planId, userId) {
      if (settings.outcome === "fail") throw new Error('settings.outcome is "fail".');
      if (settings.outcome === "cancel") return { status: "cancelled" };
      const proof = createProof(planId, userId, settings);
      if (settings.outcome === "pending") {
        pendingProofs.push(proof);
        return { status: "pending" };
      }
      proofs.push(proof);
      return { status: "purchased", proof };
    },
    listProofs: async () => [...proofs],
    finishTransactions: async (subscriptionId) => void finishedSubscriptionIds.add(subscriptionId),
    async syncPurchases() {
      if (settings.outcome === "fail") throw new Error('settings.outcome is "fail".');
      return settings.outcome !== "cancel";
    },
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
  };

  return {
    ...createStoreBilling(storeKit),
    settings,
    listPurchases: () =>
      proofs.map(({ subscriptionId }) => ({
        isFinished: finishedSubscriptionIds.has(subscriptionId),
      })),
    approvePurchase() {
      proofs.push(...pendingProofs.splice(0));
      listeners.forEach((listener) => listener());
    },
  };
}
