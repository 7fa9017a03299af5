import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { entitlementQuery } from "@/data/learner";

const CLOCK_INTERVAL_MILLISECONDS = 60_000;

/** Whether paid content is open. Offline, it honours the cached expiry time. */
export function useHasSubscription(): boolean {
  const { data: entitlement } = useQuery({ ...entitlementQuery, refetchOnMount: false });
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, []);
  if (!entitlement?.active || entitlement.expiresAt === null) return false;
  return Date.parse(entitlement.expiresAt) > now;
}
