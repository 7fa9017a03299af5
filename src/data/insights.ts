import { queryOptions } from "@tanstack/react-query";

import { getTimezone } from "@/services/timezone";

import { createRound, getInsights } from "./generated";

/** Never fresh, because practice on any screen changes it. */
export const insightsQuery = queryOptions({
  queryKey: ["insights"],
  queryFn: ({ signal }) => getInsights({ query: { timezone: getTimezone() }, signal }),
  staleTime: 0,
});

/** Each visit draws a new round, which then stays as it is unless the subscription changes. */
export function createRoundQuery(issueCode: string | undefined, hasSubscription: boolean) {
  return queryOptions({
    queryKey: ["round", issueCode, hasSubscription],
    queryFn: ({ signal }) => createRound({ body: { issueCode }, signal }),
    staleTime: Infinity,
    gcTime: 0,
  });
}
