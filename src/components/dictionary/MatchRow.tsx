import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Tag } from "@/components/ui/Tag";
import { Touchable } from "@/components/ui/Touchable";
import type { DictionaryMatch } from "@/data/generated";
import { usePreferencesStore } from "@/stores/preferences";
import { GAP } from "@/theme/tokens";

type Props = { match: DictionaryMatch; onPress: () => void };

/** At the default text size. With less room than this, the tag moves to a line of its own. */
const MINIMUM_SPELLINGS_WIDTH = 110;

export function MatchRow({ match, onPress }: Props) {
  const { word, reading, romaji, summary, isCommon, inflections } = match;
  const isRomajiShown = usePreferencesStore((state) => state.isRomajiShown);
  const flexBasis = MINIMUM_SPELLINGS_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.heading}>
        <View style={[styles.spellings, { flexBasis }]}>
          <AppText variant="title" accessibilityLanguage="ja-JP">
            {word}
          </AppText>
          {reading !== word && (
            <AppText variant="heading" tone="secondary" accessibilityLanguage="ja-JP">
              {reading}
            </AppText>
          )}
          {isRomajiShown && (
            <AppText variant="caption" tone="secondary">
              {romaji}
            </AppText>
          )}
        </View>
        {isCommon && <Tag label="Common" tone="success" />}
      </View>
      <AppText numberOfLines={2}>{summary}</AppText>
      {inflections.length > 0 && (
        <AppText variant="label" tone="primary">
          Your form: {inflections.join(" + ")}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingHorizontal: 16, paddingVertical: GAP },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  spellings: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 10,
  },
});
