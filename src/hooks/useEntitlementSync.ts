import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { recheckEntitlement } from "@/data/billing";
import { entitlementQuery } from "@/data/learner";
import { queryClient } from "@/data/queryClient";
import { getServices } from "@/services/services";

import { useHasSubscription } from "./useHasSubscription";

/** Checks the entitlement on launch, in the foreground, at expiry and when the store has news. */
export function useEntitlementSync(): void {
  const isLoaded = useQuery(entitlementQuery).data !== undefined;
  const hasSubscription = useHasSubscription();
  const hadSubscription = useRef<boolean>(null);

  useEffect(() => getServices().billing.watchPurchases(() => void recheckEntitlement()), []);

  useEffect(() => {
    if (!isLoaded) return;
    // Any cached response can hold a lock or a 402, and an expired period may have been renewed.
    if (hadSubscription.current === !hasSubscription) void queryClient.invalidateQueries();
    hadSubscription.current = hasSubscription;
  }, [isLoaded, hasSubscription]);
}
