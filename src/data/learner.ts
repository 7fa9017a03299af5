import { queryOptions } from "@tanstack/react-query";

import { getServices } from "@/services/services";
import { getTimezone } from "@/services/timezone";

import { getProfile, getToday, listProgress } from "./generated";

export const profileQuery = queryOptions({
  queryKey: ["profile"],
  queryFn: ({ signal }) => getProfile({ signal }),
});

/** Never fresh, so that each return to the foreground checks it again. */
export const entitlementQuery = queryOptions({
  queryKey: ["entitlement"],
  queryFn: () => getServices().billing.getEntitlement(),
  staleTime: 0,
});

export const progressQuery = queryOptions({
  queryKey: ["progress"],
  queryFn: ({ signal }) => listProgress({ signal }),
});

export const todayQuery = queryOptions({
  queryKey: ["today"],
  queryFn: ({ signal }) => getToday({ query: { timezone: getTimezone() }, signal }),
});
