import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { JapaneseText } from "@/components/ui/JapaneseText";
import type { TurnResponse } from "@/data/generated";
import { useAppTheme } from "@/theme/theme";

import { Bubble } from "./Bubble";
import { IssueNote } from "./IssueNote";

type Props = { turn: TurnResponse };

/** The summary lists the rest. */
const INLINE_ISSUE_COUNT = 3;

export const LearnerTurn = memo(function LearnerTurn({ turn }: Props) {
  const { colors } = useAppTheme();
  const correction = turn.issues.length > 0 && (
    <View style={[styles.correction, { backgroundColor: colors.warningContainer }]}>
      {turn.issues.slice(0, INLINE_ISSUE_COUNT).map((issue, index) => (
        <IssueNote key={index} issue={issue} sentence={turn.correctionLine ?? turn.text} />
      ))}
    </View>
  );
  return (
    <View style={styles.turn}>
      <Bubble speaker="user" footer={correction}>
        {turn.isChecked ? (
          <JapaneseText text={turn.text} colour={colors.onPrimary} isRomajiShown={false} />
        ) : (
          <AppText style={{ color: colors.onPrimary }}>{turn.jp}</AppText>
        )}
      </Bubble>
      {turn.isChecked && !correction && (
        <View style={styles.tick}>
          <Icon name="check" size={14} colour={colors.success} />
          <AppText variant="footnote" tone="secondary">
            No slips found
          </AppText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  turn: { gap: 3 },
  correction: { gap: 8, paddingHorizontal: 14, paddingVertical: 10 },
  tick: { flexDirection: "row", alignSelf: "flex-end", alignItems: "center", gap: 3 },
});
