import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { insightsQuery } from "@/data/insights";

/** Tabs stay mounted, so this refetches each time that its screen comes back on top. */
export function useInsights() {
  return useQuery({ ...insightsQuery, subscribed: useIsFocused() });
}
