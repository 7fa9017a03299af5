import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Tag } from "@/components/ui/Tag";
import { Touchable } from "@/components/ui/Touchable";
import type { DictionaryMatch } from "@/data/generated";
import { usePreferencesStore } from "@/stores/preferences";
import { GAP } from "@/theme/tokens";

type Props = { match: DictionaryMatch; onPress: () => void };

export function MatchRow({ match, onPress }: Props) {
  const { word, reading, romaji, summary, isCommon, inflections } = match;
  const isRomajiShown = usePreferencesStore((state) => state.isRomajiShown);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.heading}>
        <View style={styles.spellings}>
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
  heading: { flexDirection: "row", alignItems: "center", gap: 8 },
  spellings: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 10,
  },
});
