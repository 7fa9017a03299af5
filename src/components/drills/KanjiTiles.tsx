import { StyleSheet, View } from "react-native";
import { toRomaji } from "wanakana";

import { AppText } from "@/components/ui/AppText";
import type { KanjiResponse } from "@/data/generated";
import { usePreferencesStore } from "@/stores/preferences";
import { useAppTheme } from "@/theme/theme";
import { GAP, RADIUS } from "@/theme/tokens";

type Props = { word: string; kanji: readonly KanjiResponse[] };

/** The dictionary lists the common meanings and readings first. */
const SHOWN_COUNT = 2;

function listReadings({ onReadings, kunReadings }: KanjiResponse): string[] {
  // KANJIDIC2 marks okurigana with a dot and affixes with a hyphen.
  const plainKunReadings = new Set(kunReadings.map((reading) => reading.replace(/[.-]/g, "")));
  return [...onReadings.slice(0, SHOWN_COUNT), ...[...plainKunReadings].slice(0, 1)];
}

export function KanjiTiles({ word, kanji }: Props) {
  const { colors } = useAppTheme();
  const isRomajiShown = usePreferencesStore((state) => state.isRomajiShown);
  const wordKanji = [...new Set(word)].flatMap(
    (character) => kanji.find((entry) => entry.character === character) ?? [],
  );
  if (wordKanji.length === 0) return null;
  return (
    <View style={styles.tiles}>
      {wordKanji.map((entry) => (
        <View
          key={entry.character}
          accessible
          style={[styles.tile, { backgroundColor: colors.background }]}
        >
          <AppText variant="display" maxFontSizeMultiplier={1.25}>
            {entry.character}
          </AppText>
          <View style={styles.text}>
            <AppText variant="label">{entry.meanings.slice(0, SHOWN_COUNT).join("; ")}</AppText>
            <AppText variant="footnote" tone="secondary">
              {listReadings(entry).join("・")}
            </AppText>
            {isRomajiShown && (
              <AppText variant="footnote" tone="secondary">
                {toRomaji(listReadings(entry).join(", "))}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: GAP,
    borderRadius: RADIUS,
  },
  text: { flex: 1 },
});
