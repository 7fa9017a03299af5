import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { unitsQuery } from "@/data/catalogue";
import { buildCourse, findNextLesson, mergeProgress } from "@/data/course";
import { entitlementQuery, progressQuery } from "@/data/learner";
import { progressOperation } from "@/data/operations/learner";
import { combineQueries } from "@/data/queryState";
import { usePendingWrites } from "@/stores/outbox/outbox";

import { useHasSubscription } from "./useHasSubscription";
import { useProfile } from "./useProfile";

/** The units with each lesson's status, derived on the phone so that it also works offline. */
export function useCourse() {
  const units = useQuery(unitsQuery);
  const progress = useQuery(progressQuery);
  const entitlement = useQuery({ ...entitlementQuery, refetchOnMount: false });
  const pendingProgress = usePendingWrites(progressOperation);
  const hasSubscription = useHasSubscription();
  const level = useProfile()?.level ?? "beginner";

  const course = useMemo(() => {
    if (!units.data || !progress.data || !entitlement.data) return undefined;
    const courseUnits = buildCourse(
      units.data,
      mergeProgress(progress.data, pendingProgress),
      hasSubscription,
    );
    return { units: courseUnits, nextLesson: findNextLesson(courseUnits, level) };
  }, [units.data, progress.data, entitlement.data, pendingProgress, hasSubscription, level]);

  return combineQueries([units, progress, entitlement], course);
}
