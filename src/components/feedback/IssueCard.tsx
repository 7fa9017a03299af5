import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import type { AnnotatedText, Issue, IssueType } from "@/data/generated";
import { usePreferencesStore } from "@/stores/preferences";
import { useAppTheme } from "@/theme/theme";
import { RADIUS } from "@/theme/tokens";
import { convertSpanToRomaji } from "@/utils/romaji";

type Props = {
  issue: Issue;
  /** The sentences that give the readings of the issue's kanji. */
  sources: (AnnotatedText | null)[];
  onPlay?: () => void;
  children?: ReactNode;
};

export const ISSUE_STYLES: Record<IssueType, { label: string; tone: "error" | "warning" }> = {
  pronunciation: { label: "Pronunciation", tone: "error" },
  grammar: { label: "Grammar", tone: "error" },
  word_choice: { label: "Word choice", tone: "warning" },
  register: { label: "Politeness", tone: "warning" },
  fluency: { label: "Flow", tone: "warning" },
};
const PITCH_STYLE = { label: "Pitch hint", tone: "warning" } as const;

function IssueWord({ text, sources }: { text: string } & Pick<Props, "sources">) {
  const isRomajiShown = usePreferencesStore((state) => state.isRomajiShown);
  const romaji = isRomajiShown ? convertSpanToRomaji(text, sources) : null;
  return (
    <View style={styles.word}>
      <AppText style={styles.japanese}>{text}</AppText>
      {romaji !== null && (
        <AppText variant="caption" tone="secondary">
          {romaji}
        </AppText>
      )}
    </View>
  );
}

export function IssueCard({ issue, sources, onPlay, children }: Props) {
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
        {span !== "" && <IssueWord text={span} sources={sources} />}
        {span !== "" && hasSuggestion && (
          <Icon name="arrow-right" size={18} colour={colors.onSurfaceVariant} />
        )}
        {hasSuggestion && <IssueWord text={suggestion} sources={sources} />}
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
  word: { flexShrink: 1 },
  japanese: { fontSize: 20, lineHeight: 30 },
});
