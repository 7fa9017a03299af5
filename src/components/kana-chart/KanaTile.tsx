import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { KanaCell } from "@/data/generated";
import { playClips, usePlaybackStore } from "@/stores/playback";
import { useAppTheme } from "@/theme/theme";

export type Syllabary = "hiragana" | "katakana";

type Props = { cell: KanaCell; syllabary: Syllabary };

/** Five tiles share a row at any text size, so their text cannot grow further than this. */
const MAXIMUM_FONT_SCALE = 1.5;

export function KanaTile({ cell, syllabary }: Props) {
  const { colors } = useAppTheme();
  const { audioKey, romaji } = cell;
  const isPlaying = usePlaybackStore(({ playback }) => playback?.clip.audioKey === audioKey);
  const activeText = isPlaying && { color: colors.onPrimary };
  return (
    <Card
      accessibilityLabel={`${cell[syllabary]}, ${romaji}`}
      onPress={() => void playClips([{ audioKey }])}
      style={[styles.tile, isPlaying && { backgroundColor: colors.primary }]}
    >
      <AppText maxFontSizeMultiplier={MAXIMUM_FONT_SCALE} style={[styles.kana, activeText]}>
        {cell[syllabary]}
      </AppText>
      <AppText
        variant="caption"
        tone="secondary"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        style={activeText}
      >
        {romaji}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: 0, paddingHorizontal: 0, paddingVertical: 6 },
  kana: { fontSize: 28, lineHeight: 38 },
});
