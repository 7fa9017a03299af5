import { useNavigation } from "@react-navigation/native";

import type { Line } from "@/data/generated";
import { useHasSubscription } from "@/hooks/useHasSubscription";

/** Speaking practice outside a lesson is paid, whichever unit a phrase belongs to. */
export function usePhrasePractice() {
  const navigation = useNavigation();
  const hasSubscription = useHasSubscription();
  return {
    icon: hasSubscription ? "microphone" : "lock-outline",
    startPractice: (lines: Line[]) =>
      hasSubscription
        ? navigation.navigate("SpeakingRound", { lines })
        : navigation.navigate("Paywall", {}),
  } as const;
}
