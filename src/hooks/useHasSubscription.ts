import { useQuery } from "@tanstack/react-query";

import { entitlementQuery } from "@/data/learner";

import { useNow } from "./useNow";

/** Whether paid content is open. Offline, it honours the cached expiry time. */
export function useHasSubscription(): boolean {
  const { data: entitlement } = useQuery({ ...entitlementQuery, refetchOnMount: false });
  const now = useNow();
  if (!entitlement?.active || entitlement.expiresAt === null) return false;
  return Date.parse(entitlement.expiresAt) > now;
}
