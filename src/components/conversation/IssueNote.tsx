import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { AnnotatedText, Issue } from "@/data/generated";
import { usePreferencesStore } from "@/stores/preferences";
import { convertSpanToRomaji } from "@/utils/romaji";

type Props = {
  issue: Issue;
  /** Supplies the readings of the suggestion's kanji. */
  sentence: AnnotatedText;
};

function describeIssue({ span, suggestion, note }: Issue): string {
  if (span === "") return `Add ${suggestion}. ${note}`;
  if (suggestion === "") return `Leave out ${span}. ${note}`;
  return `Instead of ${span}, say ${suggestion}. ${note}`;
}

/** Drawn on the warning container. */
export function IssueNote({ issue, sentence }: Props) {
  const { span, suggestion, note } = issue;
  const isRomajiShown = usePreferencesStore((state) => state.isRomajiShown);
  const romaji = isRomajiShown ? convertSpanToRomaji(suggestion, [sentence]) : null;
  return (
    <View accessible role="group" aria-label={describeIssue(issue)} style={styles.note}>
      <AppText tone="warning" style={styles.change}>
        <AppText tone="warning" style={[styles.change, styles.mistake]}>
          {span}
        </AppText>
        {span !== "" && suggestion !== "" && " → "}
        {suggestion}
        {romaji !== null && ` (${romaji})`}
      </AppText>
      <AppText variant="caption" tone="warning">
        {note}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: 1 },
  change: { fontSize: 17, lineHeight: 25 },
  mistake: { textDecorationLine: "line-through" },
});
