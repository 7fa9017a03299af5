import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import type { Today } from "@/hooks/useToday";
import { useAppTheme } from "@/theme/theme";

type Props = { today: Today; /** The colour of a day without practice. */ idleColour?: string };

/** Monday to Sunday, with a tick on each practice day. */
export function WeekMarks({ today: { week, localDate }, idleColour }: Props) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.week}>
      {week.map((day) => {
        const date = parseISO(day.localDate);
        const markStyle = {
          backgroundColor: day.isPracticeDay
            ? colors.primary
            : (idleColour ?? colors.outlineVariant),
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
  );
}

const styles = StyleSheet.create({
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
