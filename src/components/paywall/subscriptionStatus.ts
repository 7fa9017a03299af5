import { format } from "date-fns/format";

import type { IconName } from "@/components/ui/Icon";
import type { EntitlementResponse } from "@/data/generated";
import { PLAN_MONTHS } from "@/services/billing";
import type { Tone } from "@/theme/theme";

type SubscriptionStatus = { icon: IconName; tone: Tone; title: string; description: string };

export function describeSubscription(
  { plan, expiresAt, willRenew, isInGracePeriod }: EntitlementResponse,
  hasSubscription: boolean,
): SubscriptionStatus {
  const free = { icon: "lock-outline", tone: "primary", title: "Free plan" } as const;
  if (plan === null || expiresAt === null)
    return { ...free, description: "All of unit 1, and one lesson from each other unit." };
  const date = format(expiresAt, "d MMMM yyyy");
  if (!hasSubscription) return { ...free, description: `Your subscription ended on ${date}.` };
  const title = `Full course · ${PLAN_MONTHS[plan]}-month plan`;
  if (isInGracePeriod) {
    const description = `Your payment didn’t go through. Update it by ${date} to keep access.`;
    return { icon: "credit-card-clock-outline", tone: "warning", title, description };
  }
  const description = willRenew ? `Renews on ${date}.` : `Open until ${date}. It won’t renew.`;
  return { icon: "check-decagram", tone: "success", title, description };
}
