import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { AudioButton } from "@/components/ui/AudioButton";
import { JapaneseText } from "@/components/ui/JapaneseText";
import { Touchable } from "@/components/ui/Touchable";
import type { Line } from "@/data/generated";
import { useAppTheme } from "@/theme/theme";
import { MINIMUM_TARGET } from "@/theme/tokens";

type Props = { hints: Line[]; onSelect: (hint: Line) => void };

export function HintList({ hints, onSelect }: Props) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" tone="secondary">
        You could say
      </AppText>
      <View style={styles.hints}>
        {hints.map((hint) => (
          <View key={hint.audioKey} style={[styles.hint, { backgroundColor: colors.surface }]}>
            <Touchable
              aria-label={`${hint.text} ${hint.meaning}`}
              accessibilityHint="Puts this in your reply"
              style={styles.text}
              onPress={() => onSelect(hint)}
            >
              <JapaneseText text={hint} size={17} />
              <AppText variant="footnote" tone="secondary">
                {hint.meaning}
              </AppText>
            </Touchable>
            <AudioButton
              audioKey={hint.audioKey}
              label={`Listen to ${hint.text}`}
              variant="plain"
              tone="primary"
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: "auto", paddingTop: 8, gap: 8 },
  hints: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  hint: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    paddingRight: 4,
    borderRadius: 18,
    overflow: "hidden",
  },
  text: {
    flexShrink: 1,
    justifyContent: "center",
    minHeight: MINIMUM_TARGET,
    paddingLeft: 14,
    paddingVertical: 8,
  },
});
