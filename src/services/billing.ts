import type { EntitlementResponse, Plan } from "@/data/generated";

export const PLAN_MONTHS: Record<Plan, number> = { six_month: 6, three_month: 3 };

/** In the currency of the learner's storefront. The store formats the display prices. */
export type Price = { amount: number; displayPrice: string; displayMonthlyPrice: string };

export type BillingPlan = Price & { id: Plan };

export type BillingProblem =
  /** The learner dismissed the store's sheet. */
  | "cancelled"
  /** The store awaits a parent's or a bank's approval. */
  | "pending"
  /** The store reported an error. */
  | "failed"
  /** The store took the payment, but the server has not granted access for it. */
  | "unconfirmed"
  | "nothingToRestore";

export type BillingResult =
  { status: "active"; entitlement: EntitlementResponse } | { status: BillingProblem };

/** Access always comes from the server's answer. Its refusals and network errors are thrown. */
export type BillingService = {
  /** Longest first. Empty when the device cannot make purchases. */
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: Plan): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  getEntitlement(): Promise<EntitlementResponse>;
  /** Reports approvals, renewals and refunds. Returns the function that stops watching. */
  watchPurchases(listener: () => void): () => void;
};
