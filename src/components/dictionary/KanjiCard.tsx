import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { KanjiResponse } from "@/data/generated";
import { useAppTheme } from "@/theme/theme";
import { GAP, RADIUS } from "@/theme/tokens";
import { formatCount } from "@/utils/text";

const MAXIMUM_ITEM_COUNT = 4;

type Props = { kanji: KanjiResponse };

/** KANJIDIC2 writes た.べる, and marks prefixes and suffixes with a hyphen. */
function formatReadings(readings: string[]): string {
  const plainReadings = readings.map((text) => text.replaceAll("-", "").replace(/\.(.+)/, "($1)"));
  return [...new Set(plainReadings)].slice(0, MAXIMUM_ITEM_COUNT).join("、");
}

export function KanjiCard({ kanji }: Props) {
  const { colors } = useAppTheme();
  const readingsByLabel = { On: kanji.onReadings, Kun: kanji.kunReadings };
  return (
    <View accessible style={[styles.card, { backgroundColor: colors.background }]}>
      <View style={styles.glyph}>
        <AppText maxFontSizeMultiplier={1.25} style={styles.character}>
          {kanji.character}
        </AppText>
        <AppText variant="footnote" tone="secondary" maxFontSizeMultiplier={1.25}>
          {formatCount(kanji.strokeCount, "stroke")}
        </AppText>
      </View>
      <View style={styles.details}>
        <AppText variant="heading">
          {kanji.meanings.slice(0, MAXIMUM_ITEM_COUNT).join("; ")}
        </AppText>
        {Object.entries(readingsByLabel).map(
          ([label, readings]) =>
            readings.length > 0 && (
              <AppText key={label} tone="secondary">
                {`${label}  ${formatReadings(readings)}`}
              </AppText>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    padding: GAP,
    borderRadius: RADIUS,
  },
  glyph: { minWidth: 64, alignItems: "center" },
  character: { fontSize: 40, lineHeight: 52 },
  details: { flex: 1, gap: 2 },
});
