import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { Button } from "@/components/ui/Button";
import { unitsQuery } from "@/data/catalogue";
import { useHasSubscription } from "@/hooks/useHasSubscription";

import type { DrillItem } from "./drillItems";

type Props = { item: DrillItem };

/** Speaking practice is free for the words of a free lesson. */
export function SayItButton({ item }: Props) {
  const navigation = useNavigation();
  const hasSubscription = useHasSubscription();
  const { data: units } = useQuery({ ...unitsQuery, refetchOnMount: false });
  const lesson = units?.flatMap(({ lessons }) => lessons).find(({ id }) => id === item.lessonId);
  const isOpen = hasSubscription || lesson?.requiresSubscription === false;

  function openPractice() {
    if (isOpen) navigation.navigate("SpeakingRound", { lines: [item.line], lessonId: lesson?.id });
    else navigation.navigate("Paywall", {});
  }

  return (
    <Button
      label="Say it"
      accessibilityLabel={isOpen ? "Say it" : "Say it, needs a subscription"}
      icon={isOpen ? "microphone" : "lock-outline"}
      variant="tonal"
      isCompact
      onPress={openPractice}
    />
  );
}
