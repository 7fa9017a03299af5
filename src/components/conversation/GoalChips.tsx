import { useRef, type ComponentRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import type { Goal } from "@/data/generated";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppTheme } from "@/theme/theme";
import { SCREEN_MARGIN } from "@/theme/tokens";

type Props = { goals: Goal[] };

/** One scrolling row, so that the header leaves room for the turns. */
export function GoalChips({ goals }: Props) {
  const { colors } = useAppTheme();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const completedCount = goals.filter(({ isCompleted }) => isCompleted).length;
  useAnnouncement(completedCount > 0 ? `${completedCount} of ${goals.length} goals done` : null);

  // A new tick widens the row.
  function revealRemainingGoals() {
    if (goals.slice(0, -1).every(({ isCompleted }) => isCompleted))
      scrollView.current?.scrollToEnd();
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealRemainingGoals}
      contentContainerStyle={styles.row}
    >
      {goals.map(({ slug, label, isCompleted }) => (
        <View
          key={slug}
          accessible
          role="img"
          aria-label={`${isCompleted ? "Goal done" : "Goal"}: ${label}`}
          style={[
            styles.chip,
            { backgroundColor: isCompleted ? colors.successContainer : colors.background },
          ]}
        >
          {isCompleted && <Icon name="check" size={16} colour={colors.success} />}
          <AppText
            variant="footnote"
            tone={isCompleted ? "success" : "default"}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 20,
  },
  label: { fontWeight: "600" },
});
