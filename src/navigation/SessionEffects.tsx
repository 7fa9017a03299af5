import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { entitlementQuery } from "@/data/learner";
import { useDailyReminder } from "@/hooks/useDailyReminder";
import { useProfile } from "@/hooks/useProfile";
import { useSessionSync } from "@/hooks/useSessionSync";
import { initialisePreferences } from "@/stores/preferences";

import { navigationRef } from "./navigationRef";

function openToday(): void {
  if (navigationRef.isReady()) navigationRef.navigate("Tabs", { screen: "Today" }, { pop: true });
}

/** The background work of a signed-in learner. It draws nothing. */
export function SessionEffects() {
  useSessionSync();
  useDailyReminder(openToday);
  useQuery(entitlementQuery);

  const level = useProfile()?.level;
  useEffect(() => {
    if (level) void initialisePreferences({ isRomajiShown: level === "beginner" });
  }, [level]);

  return null;
}
