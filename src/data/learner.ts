import { queryOptions } from "@tanstack/react-query";

import { getTimezone } from "@/services/timezone";

import { getEntitlement, getProfile, getToday, listProgress } from "./generated";

export const profileQuery = queryOptions({
  queryKey: ["profile"],
  queryFn: ({ signal }) => getProfile({ signal }),
});

/** Never fresh, so that each return to the foreground checks it again. */
export const entitlementQuery = queryOptions({
  queryKey: ["entitlement"],
  queryFn: ({ signal }) => getEntitlement({ signal }),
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
