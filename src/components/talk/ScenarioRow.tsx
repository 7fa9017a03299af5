import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import type { ScenarioResponse } from "@/data/generated";
import { useAppTheme } from "@/theme/theme";
import { GAP } from "@/theme/tokens";
import { capitaliseText } from "@/utils/text";

import { CoverBadge } from "./CoverBadge";

type Props = { scenario: ScenarioResponse; isLocked: boolean; onPress: () => void };

export function ScenarioRow({ scenario, isLocked, onPress }: Props) {
  const { colors } = useAppTheme();
  const { title, description, register, bestGoalCount, goalLabels } = scenario;
  const isCompleted = bestGoalCount >= goalLabels.length;
  const details = [capitaliseText(register)];
  if (bestGoalCount > 0) details.push(`${bestGoalCount} of ${goalLabels.length} goals`);

  return (
    <Touchable style={styles.row} onPress={onPress}>
      <CoverBadge kanji={scenario.coverKanji} colour={scenario.colour} />
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={2}>
          {description}
        </AppText>
        <AppText variant="footnote" tone="primary">
          {details.join(" · ")}
        </AppText>
      </View>
      {isLocked ? (
        <View role="img" aria-label="Locked">
          <Icon name="lock-outline" size={22} colour={colors.onSurfaceVariant} />
        </View>
      ) : (
        <Icon
          name={isCompleted ? "check-circle" : "chevron-right"}
          size={22}
          colour={isCompleted ? colors.success : colors.onSurfaceVariant}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: 16,
    paddingVertical: GAP,
  },
  text: { flex: 1 },
});
