import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useDueCards } from "@/hooks/useDueCards";
import { useAppTheme } from "@/theme/theme";
import { GAP } from "@/theme/tokens";
import { formatCount } from "@/utils/text";

import type { DrillResult } from "./drillItems";
import { DRILL_MODES, type DrillMode } from "./drillModes";
import { WordRow } from "./WordRow";

type Props = {
  mode: DrillMode;
  result: DrillResult;
  /** Whether the drill graded due cards. */
  isReview: boolean;
  onRestart: () => void;
};

const GOOD_FRACTION = 0.7;

function getHeadline(fraction: number): string {
  if (fraction === 1) return "Every one right";
  return fraction >= GOOD_FRACTION ? "Nicely done" : "Good practice";
}

export function DrillSummary({ mode, result, isReview, onRestart }: Props) {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const due = useDueCards().data;
  const { correctCount, totalCount, missedItems } = result;
  const fraction = correctCount / totalCount;
  const hasMoreCards = isReview && Boolean(due?.dueCards.length);
  const score = `${correctCount} of ${totalCount} ${isReview ? "remembered" : "right first time"}.`;
  const outlook = due?.dueCount
    ? `${formatCount(due.dueCount, "word")} still due.`
    : due?.nextReviewDescription;
  useAnnouncement(score);

  const footer = (
    <>
      {hasMoreCards && <Button label="Keep going" onPress={onRestart} />}
      {!isReview && <Button label="Practise again" variant="tonal" onPress={onRestart} />}
      <Button
        label="Done"
        variant={hasMoreCards ? "tonal" : "filled"}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={DRILL_MODES[mode].title} exit="close" />} footer={footer}>
      <View style={styles.result}>
        <ProgressRing
          label={score}
          text={String(correctCount)}
          fraction={fraction}
          size={128}
          colour={fraction >= GOOD_FRACTION ? colors.success : colors.primary}
        />
        <AppText role="heading" variant="display" isCentred>
          {getHeadline(fraction)}
        </AppText>
        <View>
          <AppText tone="secondary" isCentred>
            {score}
          </AppText>
          {isReview && (
            <AppText tone="secondary" isCentred>
              {outlook}
            </AppText>
          )}
        </View>
      </View>
      {missedItems.length > 0 && (
        <>
          <AppText role="heading" variant="overline" tone="secondary">
            Worth another look
          </AppText>
          <ListGroup>
            {missedItems.map((item) => (
              <WordRow key={item.id} item={item} />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: GAP, padding: GAP },
});
