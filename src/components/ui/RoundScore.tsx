import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppTheme } from "@/theme/theme";
import { GAP } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Confetti } from "./Confetti";
import { ProgressRing } from "./ProgressRing";

type Props = {
  correctCount: number;
  totalCount: number;
  /** Follows the counts, as in "8 of 10 remembered." */
  outcome: string;
  detail?: string;
};

const GOOD_FRACTION = 0.7;

function getHeadline(fraction: number): string {
  if (fraction === 1) return "Every one right";
  return fraction >= GOOD_FRACTION ? "Nicely done" : "Good practice";
}

/** The ring and headline that end a drill. */
export function RoundScore({ correctCount, totalCount, outcome, detail }: Props) {
  const { colors } = useAppTheme();
  const fraction = correctCount / totalCount;
  const score = `${correctCount} of ${totalCount} ${outcome}.`;
  useAnnouncement(score);
  return (
    <View style={styles.result}>
      <View>
        {fraction >= GOOD_FRACTION && <Confetti />}
        <ProgressRing
          label={score}
          text={String(correctCount)}
          fraction={fraction}
          size={128}
          colour={fraction >= GOOD_FRACTION ? colors.successMark : colors.primary}
        />
      </View>
      <AppText role="heading" variant="display" isCentred>
        {getHeadline(fraction)}
      </AppText>
      <View>
        <AppText tone="secondary" isCentred>
          {score}
        </AppText>
        {detail !== undefined && (
          <AppText tone="secondary" isCentred>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: GAP, padding: GAP },
});
