import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { PracticeWeek } from "@/data/generated";
import { useAppTheme } from "@/theme/theme";
import { formatCount } from "@/utils/text";

type Props = { weeks: PracticeWeek[] };

const MEASURE_OPTIONS = [
  { value: "minutes", label: "Minutes" },
  { value: "lessonCount", label: "Lessons" },
] as const;
const NOUNS = { minutes: "minute", lessonCount: "lesson" };
const MAXIMUM_BAR_HEIGHT = 84;
const MINIMUM_BAR_HEIGHT = 3;
/** In points at the default text size. On a narrower screen, dates of one line would touch. */
const ONE_LINE_DATE_WIDTH = 350;
/** Six columns share the width, so their labels cannot grow far. Each has a spoken label. */
const LABEL_PROPS = { variant: "footnote", isCentred: true, maxFontSizeMultiplier: 1.3 } as const;

export function WeekChart({ weeks }: Props) {
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < ONE_LINE_DATE_WIDTH;
  const [measure, setMeasure] = useState<keyof typeof NOUNS>("minutes");
  const largestValue = Math.max(1, ...weeks.map((week) => week[measure]));
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          Per week
        </AppText>
        <SegmentedControl
          label="Measure"
          options={MEASURE_OPTIONS}
          value={measure}
          onChange={setMeasure}
        />
      </View>
      <View style={styles.columns}>
        {weeks.map((week, index) => {
          const value = week[measure];
          const monday = parseISO(week.startDate);
          const isLatest = index === weeks.length - 1;
          const tone = isLatest ? "default" : "secondary";
          const height = Math.max(MINIMUM_BAR_HEIGHT, (value / largestValue) * MAXIMUM_BAR_HEIGHT);
          const backgroundColor = isLatest ? colors.primary : colors.primaryContainer;
          return (
            <View
              key={week.startDate}
              accessible
              role="img"
              aria-label={`Week of ${format(monday, "d MMMM")}: ${formatCount(value, NOUNS[measure])}`}
              style={styles.column}
            >
              <View style={styles.plot}>
                <AppText {...LABEL_PROPS} tone={tone}>
                  {value}
                </AppText>
                <View style={[styles.bar, { height, backgroundColor }]} />
              </View>
              <AppText {...LABEL_PROPS} tone={tone}>
                {[format(monday, "d"), format(monday, "MMM")].join(isNarrow ? "\n" : " ")}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, gap: 8 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  columns: { flexDirection: "row", marginHorizontal: -4 },
  column: { flex: 1, gap: 4 },
  plot: { height: MAXIMUM_BAR_HEIGHT + 26, justifyContent: "flex-end", gap: 4 },
  bar: { marginHorizontal: 4, borderRadius: 6 },
});
