import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { AudioButton } from "@/components/ui/AudioButton";
import { IconButton } from "@/components/ui/IconButton";
import { JapaneseText } from "@/components/ui/JapaneseText";
import { Touchable } from "@/components/ui/Touchable";
import type { Line } from "@/data/generated";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useAppTheme } from "@/theme/theme";
import { MINIMUM_TARGET, SCREEN_MARGIN } from "@/theme/tokens";

type Props = { hints: Line[]; onSelect: (hint: Line) => void };

/** Leaves the edge of the next hint in view. */
const MAXIMUM_WIDTH_RATIO = 0.8;

/** One scrolling row, so that the last correction and reply stay on the screen. */
export function HintList({ hints, onSelect }: Props) {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const maxWidth = useWindowDimensions().width * MAXIMUM_WIDTH_RATIO;
  return (
    <View style={styles.section}>
      {!isShortScreen && (
        <AppText role="heading" variant="overline" tone="secondary">
          You could say
        </AppText>
      )}
      <ScrollView
        horizontal
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.hints}
      >
        <View style={styles.lookup}>
          <IconButton
            icon="book-search-outline"
            label="Look up a word"
            variant="tonal"
            tone="primary"
            onPress={() => navigation.navigate("Dictionary", {})}
          />
        </View>
        {hints.map((hint) => (
          <View
            key={hint.audioKey}
            style={[styles.hint, { maxWidth, backgroundColor: colors.surface }]}
          >
            <Touchable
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
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: "auto", gap: 8 },
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  hints: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  lookup: { justifyContent: "center" },
  hint: {
    flexDirection: "row",
    alignItems: "center",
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
