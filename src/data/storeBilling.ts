import { PLAN_MONTHS, type BillingResult, type BillingService } from "@/services/billing";
import type { StoreKit, StoreProof } from "@/services/storeKit";
import { sleep } from "@/utils/time";

import { getEntitlement, submitPurchase, type Plan } from "./generated";

/** Bounds how long a slow store delays an entitlement check. */
const FORWARDING_TIMEOUT_MILLISECONDS = 3000;
const PLAN_IDS = Object.keys(PLAN_MONTHS) as Plan[];

/** A transaction is finished only once the server has it; until then the store keeps reporting it. */
async function submitProof(storeKit: StoreKit, proof: StoreProof, allowTransfer: boolean) {
  const { subscriptionId, ...signedFields } = proof;
  const entitlement = await submitPurchase({ body: { ...signedFields, allowTransfer } });
  await storeKit.finishTransactions(subscriptionId);
  return entitlement;
}

/** Sends renewals and approvals whose notification may not have reached the server. */
async function forwardProofs(storeKit: StoreKit): Promise<void> {
  const forwarding = storeKit
    .listProofs()
    // The learner asked for nothing, so a failure is not shown; the next check tries again.
    .then((proofs) =>
      Promise.allSettled(proofs.map((proof) => submitProof(storeKit, proof, false))),
    )
    .catch(() => {});
  const timeout = new AbortController();
  await Promise.race([forwarding, sleep(FORWARDING_TIMEOUT_MILLISECONDS, timeout.signal)]);
  timeout.abort();
}

/**
 * Binds the phone's subscriptions to this account. A refused proof, such as one that another account
 * holds, is thrown only if the account is left without access.
 */
async function claimSubscriptions(storeKit: StoreKit) {
  const proofs = await storeKit.listProofs();
  const results = await Promise.allSettled(
    proofs.map((proof) => submitProof(storeKit, proof, true)),
  );
  const entitlement = await getEntitlement();
  const failure = results.find((result) => result.status === "rejected");
  if (failure && !entitlement.active) throw failure.reason;
  return entitlement;
}

async function purchasePlan(storeKit: StoreKit, planId: Plan): Promise<BillingResult> {
  // Nobody is charged while the server is down, or for a subscription that it would refuse.
  const currentEntitlement = await claimSubscriptions(storeKit);
  if (currentEntitlement.active) return { status: "active", entitlement: currentEntitlement };
  const result = await storeKit.purchase(planId, currentEntitlement.userId).catch(() => null);
  if (result?.status !== "purchased") return { status: result?.status ?? "failed" };
  const entitlement = await submitProof(storeKit, result.proof, true).catch(() => null);
  return entitlement?.active ? { status: "active", entitlement } : { status: "unconfirmed" };
}

async function restorePurchases(storeKit: StoreKit | null): Promise<BillingResult> {
  let entitlement = await (storeKit ? claimSubscriptions(storeKit) : getEntitlement());
  // Syncing asks for the Apple Account's password, so it comes last.
  if (storeKit && !entitlement.active) {
    const isSynced = await storeKit.syncPurchases().catch(() => null);
    if (!isSynced) return { status: isSynced === null ? "failed" : "cancelled" };
    entitlement = await claimSubscriptions(storeKit);
  }
  return entitlement.active ? { status: "active", entitlement } : { status: "nothingToRestore" };
}

/** Without `storeKit` nothing can be bought, and a subscription bought elsewhere still applies. */
export function createStoreBilling(storeKit: StoreKit | null): BillingService {
  return {
    async getPlans() {
      if (!storeKit?.canMakePayments()) return [];
      return Promise.all(
        PLAN_IDS.map(async (id) => ({ id, ...(await storeKit.getPrice(id, PLAN_MONTHS[id])) })),
      );
    },
    purchase: async (planId) => (storeKit ? purchasePlan(storeKit, planId) : { status: "failed" }),
    restore: () => restorePurchases(storeKit),
    async getEntitlement() {
      if (storeKit) await forwardProofs(storeKit);
      return getEntitlement();
    },
    watchPurchases(listener) {
      const subscription = storeKit?.addListener("onTransactionUpdate", listener);
      return () => subscription?.remove();
    },
  };
}
