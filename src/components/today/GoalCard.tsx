import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ProgressRing } from "@/components/ui/ProgressRing";
import type { Today } from "@/hooks/useToday";
import { useAppTheme } from "@/theme/theme";
import { formatCount } from "@/utils/text";

type Props = { today: Today };

function describeGoal({ minutes, goalMinutes }: Today): string {
  if (minutes >= goalMinutes) return "Goal reached. よくできました！";
  if (minutes === 0) return "A few words out loud gets you going.";
  return `${formatCount(goalMinutes - minutes, "more minute")} to reach your goal.`;
}

export function GoalCard({ today }: Props) {
  const { colors } = useAppTheme();
  const { minutes, goalMinutes, week, localDate } = today;
  const title = `${minutes} of ${goalMinutes} minutes`;
  return (
    <Card>
      <View style={styles.goal}>
        <ProgressRing
          label={`Daily goal: ${title}`}
          text={String(minutes)}
          fraction={minutes / goalMinutes}
          colour={minutes >= goalMinutes ? colors.success : colors.primary}
        />
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" tone="secondary">
            {describeGoal(today)}
          </AppText>
        </View>
      </View>
      <View style={styles.week}>
        {week.map((day) => {
          const date = parseISO(day.localDate);
          const markStyle = {
            backgroundColor: day.isPracticeDay ? colors.primary : colors.outlineVariant,
            borderColor: day.localDate === localDate ? colors.primary : "transparent",
          };
          return (
            <View
              key={day.localDate}
              accessible
              role="img"
              aria-label={`${format(date, "EEEE")}: ${day.isPracticeDay ? "practised" : "no practice"}`}
              style={styles.day}
            >
              <View style={[styles.mark, markStyle]}>
                <Icon
                  name={day.isPracticeDay ? "check" : "circle-small"}
                  size={18}
                  colour={day.isPracticeDay ? colors.onPrimary : colors.onSurfaceVariant}
                />
              </View>
              <AppText variant="footnote" tone="secondary">
                {format(date, "EEEEE")}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  goal: { flexDirection: "row", alignItems: "center", gap: 16 },
  text: { flex: 1 },
  week: { flexDirection: "row", justifyContent: "space-between" },
  day: { alignItems: "center", gap: 2 },
  mark: {
    width: 30,
    height: 30,
    borderRadius: 15,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
