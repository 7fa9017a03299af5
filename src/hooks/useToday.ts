import { useQuery } from "@tanstack/react-query";

import { todayQuery } from "@/data/learner";
import { practiceEventOperation } from "@/data/operations/learner";
import { combineQueries } from "@/data/queryState";
import { applyPendingPractice } from "@/data/today";
import { usePendingWrites } from "@/stores/outbox/outbox";

import { useProfile } from "./useProfile";

/** The streak, the week and today's minutes, including practice that is not yet sent. */
export function useToday() {
  const query = useQuery(todayQuery);
  const goalMinutes = useProfile()?.dailyGoalMin;
  const pendingEvents = usePendingWrites(practiceEventOperation);
  if (!query.data || goalMinutes === undefined) return combineQueries<never>([query], undefined);
  const practice = applyPendingPractice(query.data, pendingEvents, new Date());
  return combineQueries([query], { ...practice, goalMinutes });
}

export type Today = NonNullable<ReturnType<typeof useToday>["data"]>;
