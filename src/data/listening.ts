import { queryOptions } from "@tanstack/react-query";

import { createListeningRound, getKanaChart, type ListeningDrill } from "./generated";

export const kanaChartQuery = queryOptions({
  queryKey: ["kanaChart"],
  queryFn: ({ signal }) => getKanaChart({ signal }),
});

/** Each visit draws a new round, which then stays as it is, also if the subscription ends. */
export function createListeningRoundQuery(drill: ListeningDrill, roundIndex: number) {
  return queryOptions({
    queryKey: ["listeningRound", drill, roundIndex],
    queryFn: ({ signal }) => createListeningRound({ body: { drill }, signal }),
    staleTime: "static",
    gcTime: 0,
  });
}
