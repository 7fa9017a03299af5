import type { ComponentProps } from "react";

import { Notice } from "@/components/ui/Notice";
import { describeError } from "@/data/errors";
import type { BillingMutation } from "@/hooks/useBillingAction";
import type { BillingProblem } from "@/services/billing";

type Props = { action: BillingMutation };

const NOTICES: Record<BillingProblem, ComponentProps<typeof Notice>> = {
  cancelled: {
    tone: "neutral",
    icon: "information-outline",
    message: "Cancelled. You haven’t been charged.",
  },
  pending: {
    tone: "warning",
    icon: "clock-outline",
    message: "Your purchase is waiting for approval. Everything opens as soon as it goes through.",
  },
  failed: { message: "The App Store couldn’t finish that. Please try again." },
  unconfirmed: {
    tone: "warning",
    message:
      "Your purchase went through, but we couldn’t confirm it yet. Tap Restore: you won’t pay twice.",
  },
  nothingToRestore: {
    tone: "neutral",
    icon: "information-outline",
    message: "We didn’t find an active subscription to restore.",
  },
};

/** Says why the latest purchase or restore gave no access. */
export function BillingNotice({ action: { data: result, error } }: Props) {
  if (error) return <Notice message={describeError(error)} />;
  if (!result || result.status === "active") return null;
  return <Notice {...NOTICES[result.status]} />;
}
