import { StackActions, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { findFirstUnfinishedLesson, type LessonLocation } from "@/data/course";
import { entitlementQuery } from "@/data/learner";
import { useHasSubscription } from "@/hooks/useHasSubscription";
import { showToast } from "@/stores/toast";

/** Leaves the Paywall for the locked item once access opens, by whatever route. */
export function useReturnAfterPurchase(location: LessonLocation | undefined): void {
  const navigation = useNavigation();
  // A cached entitlement may have been refunded since, so only a new answer counts.
  const { isFetchedAfterMount, isSuccess } = useQuery(entitlementQuery);
  const isUnlocked = useHasSubscription() && isFetchedAfterMount && isSuccess;

  const leavePaywall = useEffectEvent(() => {
    showToast("You’re subscribed. The whole course is open.");
    const lesson =
      location?.lesson.status === "not_reached"
        ? findFirstUnfinishedLesson(location.unit)
        : location?.lesson;
    if (lesson) navigation.dispatch(StackActions.replace("Lesson", { lessonId: lesson.id }));
    else navigation.goBack();
  });

  useEffect(() => {
    if (isUnlocked) leavePaywall();
  }, [isUnlocked]);
}
