import { useQuery } from "@tanstack/react-query";

import type { ProfileRequest } from "@/data/generated";
import { profileQuery } from "@/data/learner";
import { profileOperation } from "@/data/operations/learner";
import { usePendingWrites } from "@/stores/outbox/outbox";
import { useSessionStore } from "@/stores/session";

/** The profile with any unsent change: null before Onboarding, undefined until it has loaded. */
export function useProfile(): ProfileRequest | null | undefined {
  const isSignedIn = useSessionStore((state) => state.account !== null);
  const { data } = useQuery({ ...profileQuery, enabled: isSignedIn });
  return usePendingWrites(profileOperation).at(-1) ?? data;
}
