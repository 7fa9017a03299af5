import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { WeekMarks } from "@/components/today/WeekMarks";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import type { Today } from "@/hooks/useToday";
import { FLAME, GAP, GOLD, WHITE } from "@/theme/tokens";

type Props = { today: Today };

/** The flame appears once the score ring has filled. */
const FLAME_ENTRY = ZoomIn.delay(500).duration(250);

const MILESTONES: Record<number, string> = {
  7: "A whole week without a gap!",
  14: "Two weeks in a row. It’s a habit now!",
  30: "A whole month of Japanese!",
  100: "One hundred days of Japanese!",
  365: "A whole year, every single day!",
};

function describeStreak(streak: number): string {
  if (streak <= 1) return "Day one. Come back tomorrow for two.";
  return MILESTONES[streak] ?? `Come back tomorrow to make it ${streak + 1}.`;
}

/** What a finished lesson did for the streak and the daily goal. */
export function StreakCard({ today }: Props) {
  const { streak, minutes, goalMinutes } = today;
  const isReached = minutes >= goalMinutes;
  const progress = `${minutes} of ${goalMinutes} minutes`;
  return (
    <Card>
      <View style={styles.row}>
        <Animated.View entering={FLAME_ENTRY} style={styles.flame}>
          <Icon name="fire" size={34} colour={FLAME} />
        </Animated.View>
        <View style={styles.fill}>
          <AppText variant="title">{streak}-day streak</AppText>
          <AppText variant="caption" tone="secondary">
            {describeStreak(streak)}
          </AppText>
        </View>
      </View>
      <WeekMarks today={today} />
      <View style={styles.row}>
        <Icon name={isReached ? "trophy" : "timer-outline"} colour={isReached ? GOLD : WHITE} />
        <View style={[styles.fill, styles.goal]}>
          <AppText variant="label">{isReached ? "Daily goal reached!" : progress}</AppText>
          <ProgressBar label={`Daily goal: ${progress}`} fraction={minutes / goalMinutes} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP },
  fill: { flex: 1 },
  goal: { gap: 4 },
  flame: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 26,
    backgroundColor: WHITE,
  },
});
