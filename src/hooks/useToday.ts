import { useQuery } from "@tanstack/react-query";
import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";

import { todayQuery } from "@/data/learner";
import { practiceEventOperation } from "@/data/operations/learner";
import { combineQueries } from "@/data/queryState";
import { usePendingWrites } from "@/stores/outbox/outbox";

import { useProfile } from "./useProfile";

/** The server's streak and week, with today's minutes including practice that is not yet sent. */
export function useToday() {
  const query = useQuery(todayQuery);
  const goalMinutes = useProfile()?.dailyGoalMin;
  const pendingSeconds = usePendingWrites(practiceEventOperation)
    .filter(({ occurredAt }) => isToday(occurredAt))
    .reduce((total, { durationSeconds }) => total + durationSeconds, 0);
  if (!query.data || goalMinutes === undefined) return combineQueries<never>([query], undefined);

  const localDate = format(new Date(), "yyyy-MM-dd");
  // Offline, the cached reply can be from an earlier day.
  const sentSeconds = query.data.localDate === localDate ? query.data.secondsToday : 0;
  const minutes = Math.floor((sentSeconds + pendingSeconds) / 60);
  const { streak, week } = query.data;
  return combineQueries([query], { localDate, streak, week, minutes, goalMinutes });
}

export type Today = NonNullable<ReturnType<typeof useToday>["data"]>;
