import type { Plan } from "@/data/generated";
import { PLAN_MONTHS, type BillingPlan } from "@/services/billing";
import { formatCount } from "@/utils/text";

export function formatPlanLength(planId: Plan): string {
  return formatCount(PLAN_MONTHS[planId], "month");
}

function getMonthlyAmount(plan: BillingPlan): number {
  return plan.amount / PLAN_MONTHS[plan.id];
}

/** The saving is against the plan with the highest monthly price. */
export function describeMonthlyPrice(plan: BillingPlan, plans: BillingPlan[]): string {
  const highestAmount = Math.max(...plans.map(getMonthlyAmount));
  const savingPercent = Math.round(100 * (1 - getMonthlyAmount(plan) / highestAmount));
  const monthlyPrice = `${plan.displayMonthlyPrice} a month`;
  return savingPercent > 0 ? `${monthlyPrice} · save\u00a0${savingPercent}%` : monthlyPrice;
}

export function describeRenewalTerms(plan: BillingPlan): string {
  return (
    `Renews for ${plan.displayPrice} every ${formatPlanLength(plan.id)} until you cancel in the ` +
    "App Store. If you cancel, you keep access until the paid period ends."
  );
}
