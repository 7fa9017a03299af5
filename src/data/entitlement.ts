import type { EntitlementResponse } from "./generated";

/** `now` is in epoch milliseconds. Offline, `entitlement` is the cached one. */
export function isEntitled(entitlement: EntitlementResponse | undefined, now: number): boolean {
  if (!entitlement?.active || entitlement.expiresAt === null) return false;
  return Date.parse(entitlement.expiresAt) > now;
}
