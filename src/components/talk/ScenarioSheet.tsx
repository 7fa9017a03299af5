import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconBadge } from "@/components/ui/IconBadge";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { Tag } from "@/components/ui/Tag";
import { describeError } from "@/data/errors";
import type { ScenarioResponse } from "@/data/generated";
import { useHasSubscription } from "@/hooks/useHasSubscription";
import { GAP } from "@/theme/tokens";
import { capitaliseText } from "@/utils/text";

import { useConversationStart } from "./useConversationStart";

type Props = {
  scenario: ScenarioResponse;
  activeSessionId: string | undefined;
  onClose: () => void;
};

/** It stays mounted under the Paywall, so that a purchase returns to it unlocked. */
export function ScenarioSheet({ scenario, activeSessionId, onClose }: Props) {
  const navigation = useNavigation();
  const isLocked = !useHasSubscription() && scenario.requiresSubscription;
  const start = useConversationStart(onClose);

  function resumeSession(sessionId: string) {
    onClose();
    navigation.navigate("Conversation", { sessionId });
  }

  const footer = isLocked ? (
    <Button
      label="Unlock with a subscription"
      icon="lock-outline"
      onPress={() => navigation.navigate("Paywall", {})}
    />
  ) : (
    <>
      {start.error && <Notice message={describeError(start.error)} />}
      {activeSessionId && <Button label="Resume" onPress={() => resumeSession(activeSessionId)} />}
      <Button
        label={activeSessionId ? "Start again" : "Start talking"}
        variant={activeSessionId ? "tonal" : "filled"}
        isLoading={start.isPending}
        onPress={() => start.mutate({ scenario: scenario.slug })}
      />
    </>
  );

  return (
    <Sheet title={scenario.title} footer={footer} onClose={onClose}>
      <View style={styles.tags}>
        <Tag label={capitaliseText(scenario.register)} tone="primary" />
        <Tag label={capitaliseText(scenario.level)} />
      </View>
      <AppText tone="secondary">{scenario.description}</AppText>
      <AppText role="heading" variant="overline" tone="secondary">
        Your goals
      </AppText>
      {scenario.goalLabels.map((label) => (
        <View key={label} style={styles.goal}>
          <IconBadge name="flag-outline" size={30} />
          <AppText style={styles.label}>{label}</AppText>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  goal: { flexDirection: "row", alignItems: "center", gap: GAP },
  label: { flex: 1 },
});
