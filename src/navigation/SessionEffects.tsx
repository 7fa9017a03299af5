import { usePrefetchQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { kanaChartQuery } from "@/data/listening";
import { savedPhrasesQuery } from "@/data/phrases";
import { useDailyReminder } from "@/hooks/useDailyReminder";
import { useDownloadSync } from "@/hooks/useDownloadSync";
import { useEntitlementSync } from "@/hooks/useEntitlementSync";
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
  useDownloadSync();
  useEntitlementSync();
  // Makes these readable offline, even if their screens have never been opened.
  usePrefetchQuery(kanaChartQuery);
  usePrefetchQuery(savedPhrasesQuery);

  const level = useProfile()?.level;
  useEffect(() => {
    if (level) void initialisePreferences({ isRomajiShown: level === "beginner" });
  }, [level]);

  return null;
}
