import { useMutation } from "@tanstack/react-query";

import { purchasePlan, restorePurchases } from "@/data/billing";
import type { Plan } from "@/data/generated";

type BillingAction = { type: "purchase"; planId: Plan } | { type: "restore" };

/** Purchase and Restore share one mutation, so that only the latest one's outcome is shown. */
export function useBillingAction() {
  return useMutation({
    mutationFn: (action: BillingAction) =>
      action.type === "purchase" ? purchasePlan(action.planId) : restorePurchases(),
  });
}

export type BillingMutation = ReturnType<typeof useBillingAction>;
