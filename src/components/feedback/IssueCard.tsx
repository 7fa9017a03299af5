import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import type { Issue, IssueType } from "@/data/generated";
import { useAppTheme } from "@/theme/theme";
import { RADIUS } from "@/theme/tokens";

type Props = { issue: Issue; onPlay?: () => void; children?: ReactNode };

const ISSUE_STYLES: Record<IssueType, { label: string; tone: "error" | "warning" }> = {
  pronunciation: { label: "Pronunciation", tone: "error" },
  grammar: { label: "Grammar", tone: "error" },
  word_choice: { label: "Word choice", tone: "warning" },
  register: { label: "Politeness", tone: "warning" },
  fluency: { label: "Flow", tone: "warning" },
};
const PITCH_STYLE = { label: "Pitch hint", tone: "warning" } as const;

export function IssueCard({ issue, onPlay, children }: Props) {
  const { colors } = useAppTheme();
  const { label, tone } =
    issue.issueCode === "pitch_accent" ? PITCH_STYLE : ISSUE_STYLES[issue.type];
  const { span, suggestion } = issue;
  const hasSuggestion = suggestion !== "" && suggestion !== span;
  const content = (
    <>
      <View style={styles.heading}>
        <AppText variant="overline" tone={tone}>
          {label}
        </AppText>
        {onPlay && <Icon name="play-circle-outline" size={20} colour={colors.onSurfaceVariant} />}
      </View>
      <View style={styles.change}>
        {span !== "" && <AppText style={styles.japanese}>{span}</AppText>}
        {span !== "" && hasSuggestion && (
          <Icon name="arrow-right" size={18} colour={colors.onSurfaceVariant} />
        )}
        {hasSuggestion && <AppText style={styles.japanese}>{suggestion}</AppText>}
      </View>
      <AppText tone="secondary">{issue.note}</AppText>
    </>
  );
  return (
    <View style={[styles.card, { borderColor: colors.outlineVariant }]}>
      {onPlay ? (
        <Touchable
          onPress={onPlay}
          accessibilityHint="Plays this part of your recording"
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS, overflow: "hidden" },
  content: { gap: 2, padding: 14 },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  change: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  japanese: { flexShrink: 1, fontSize: 20, lineHeight: 30 },
});
