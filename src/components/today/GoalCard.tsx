import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Confetti } from "@/components/ui/Confetti";
import { ProgressRing } from "@/components/ui/ProgressRing";
import type { Today } from "@/hooks/useToday";
import { useAppTheme } from "@/theme/theme";
import { formatCount } from "@/utils/text";

import { WeekMarks } from "./WeekMarks";

type Props = { today: Today };

function describeGoal({ minutes, goalMinutes, streak, isPracticeDay }: Today): string {
  if (minutes >= goalMinutes) return `${formatCount(minutes, "minute")} today. Well done!`;
  if (!isPracticeDay && streak > 0) return `One step today makes it ${streak + 1} days in a row.`;
  if (!isPracticeDay && minutes === 0) return "A few words out loud gets you going.";
  return `${formatCount(goalMinutes - minutes, "more minute")} to reach your goal.`;
}

/** True from the first time that the screen is on top with the goal newly reached. */
function useIsCelebrating(isReached: boolean): boolean {
  const isFocused = useIsFocused();
  const [phase, setPhase] = useState(isReached ? "alreadyReached" : "notReached");
  if (!isReached && phase !== "notReached") setPhase("notReached");
  if (isReached && isFocused && phase === "notReached") setPhase("celebrating");
  return phase === "celebrating";
}

export function GoalCard({ today }: Props) {
  const { colors } = useAppTheme();
  const { minutes, goalMinutes } = today;
  const isReached = minutes >= goalMinutes;
  const isCelebrating = useIsCelebrating(isReached);
  const progress = `${minutes} of ${goalMinutes} minutes`;
  return (
    <View>
      <Card style={isReached && { backgroundColor: colors.successContainer }}>
        <View style={styles.goal}>
          <ProgressRing
            label={`Daily goal: ${progress}`}
            text={String(minutes)}
            fraction={minutes / goalMinutes}
            colour={isReached ? colors.successMark : colors.primary}
          />
          <View style={styles.text}>
            <AppText variant="heading" tone={isReached ? "success" : "default"}>
              {isReached ? "Daily goal reached" : progress}
            </AppText>
            <AppText variant="caption" tone={isReached ? "success" : "secondary"}>
              {describeGoal(today)}
            </AppText>
          </View>
        </View>
        <WeekMarks today={today} idleColour={isReached ? colors.surface : undefined} />
      </Card>
      {isCelebrating && <Confetti />}
    </View>
  );
}

const styles = StyleSheet.create({
  goal: { flexDirection: "row", alignItems: "center", gap: 16 },
  text: { flex: 1 },
});
