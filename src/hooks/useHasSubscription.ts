import { useQuery } from "@tanstack/react-query";

import { isEntitled } from "@/data/entitlement";
import { entitlementQuery } from "@/data/learner";

import { useNow } from "./useNow";

/** Whether paid content is open. Offline, it honours the cached expiry time. */
export function useHasSubscription(): boolean {
  const { data: entitlement } = useQuery({ ...entitlementQuery, refetchOnMount: false });
  return isEntitled(entitlement, useNow());
}
