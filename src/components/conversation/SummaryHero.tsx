import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { CoverWatermark } from "@/components/ui/CoverWatermark";
import { Icon } from "@/components/ui/Icon";
import type { SessionResponse } from "@/data/generated";
import { useAppTheme } from "@/theme/theme";

import { countCompletedGoals } from "./labels";

type Props = { session: SessionResponse };

function getHeadline(session: SessionResponse): string {
  const goalCount = countCompletedGoals(session);
  if (goalCount === 0) return "Thanks for talking";
  return goalCount === session.goals.length
    ? "Every goal reached"
    : `${goalCount} of ${session.goals.length} goals reached`;
}

/** Rendered inside a full-colour scope. */
export function SummaryHero({ session }: Props) {
  const { colors } = useAppTheme();
  return (
    <Card style={[styles.card, { backgroundColor: colors.background }]}>
      <CoverWatermark kanji={session.coverKanji} />
      <View style={styles.heading}>
        <AppText variant="overline">{session.title}</AppText>
        <AppText role="heading" variant="title">
          {getHeadline(session)}
        </AppText>
        <AppText>
          {session.turnCount >= session.maxTurnCount
            ? `お疲れさま！ You used all ${session.maxTurnCount} turns.`
            : "お疲れさま！"}
        </AppText>
      </View>
      {session.goals.map(({ slug, label, isCompleted }) => (
        <View
          key={slug}
          accessible
          role="img"
          aria-label={`${isCompleted ? "Goal done" : "Goal not reached"}: ${label}`}
          style={styles.goal}
        >
          <Icon name={isCompleted ? "check-circle" : "circle-outline"} size={22} />
          <AppText style={styles.label}>{label}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: 8 },
  heading: { gap: 4, paddingBottom: 4 },
  goal: { flexDirection: "row", alignItems: "center", gap: 10 },
  label: { flex: 1 },
});
