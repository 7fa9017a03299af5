import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import type { Grade, NextIntervals } from "@/data/generated";
import { getToneColours, useAppTheme, type Tone } from "@/theme/theme";
import { RADIUS } from "@/theme/tokens";
import { formatInterval } from "@/utils/dueCards";

type Props = {
  /** Absent for a lesson's word, which is practised without changing any schedule. */
  nextIntervals?: NextIntervals;
  onGrade: (grade: Grade) => void;
};

type Option = { grade: Grade; label: string; tone: Tone };

const REVIEW_OPTIONS: Option[] = [
  { grade: "again", label: "Again", tone: "error" },
  { grade: "hard", label: "Hard", tone: "warning" },
  { grade: "good", label: "Good", tone: "success" },
  { grade: "easy", label: "Easy", tone: "primary" },
];

const PRACTICE_OPTIONS: Option[] = [
  { grade: "again", label: "Not yet", tone: "warning" },
  { grade: "good", label: "Got it", tone: "success" },
];

/** Four buttons fit a 320-point screen at this width, and wrap as the text grows. */
const MINIMUM_BUTTON_WIDTH = 60;

export function GradeButtons({ nextIntervals, onGrade }: Props) {
  const theme = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const flexBasis = MINIMUM_BUTTON_WIDTH * fontScale;
  return (
    <View style={styles.buttons}>
      {(nextIntervals ? REVIEW_OPTIONS : PRACTICE_OPTIONS).map(({ grade, label, tone }) => {
        const { foreground: color, container } = getToneColours(theme, tone);
        const interval = nextIntervals && formatInterval(nextIntervals[grade]);
        return (
          <Touchable
            key={grade}
            aria-label={interval ? `${label}, ${interval}` : label}
            onPress={() => onGrade(grade)}
            style={[styles.button, { flexBasis, backgroundColor: container }]}
          >
            <AppText variant="heading" style={{ color }}>
              {label}
            </AppText>
            {interval && (
              <AppText variant="footnote" style={{ color }}>
                {interval}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: {
    flexGrow: 1,
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 6,
    borderRadius: RADIUS,
  },
});
