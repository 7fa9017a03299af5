import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import type { Goal } from "@/data/generated";
import { useAppTheme } from "@/theme/theme";

type Props = { goal: Goal };

export function GoalChip({ goal: { label, isCompleted } }: Props) {
  const { colors } = useAppTheme();
  const backgroundColor = isCompleted ? colors.successContainer : colors.background;
  return (
    <View
      accessible
      role="img"
      aria-label={`${isCompleted ? "Goal done" : "Goal"}: ${label}`}
      style={[styles.chip, { backgroundColor }]}
    >
      {isCompleted && <Icon name="check" size={16} colour={colors.success} />}
      <AppText variant="footnote" tone={isCompleted ? "success" : "default"} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 20,
  },
  label: { flexShrink: 1, fontWeight: "600" },
});
