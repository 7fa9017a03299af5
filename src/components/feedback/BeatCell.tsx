import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useContentWidth } from "@/hooks/useContentWidth";
import { usePreferencesStore } from "@/stores/preferences";
import { getToneColours, useAppTheme } from "@/theme/theme";

type Props = { kana: string; romaji: string; isCorrect: boolean };

const CELL_MARGIN = 1;
const NARROW_CONTENT_WIDTH = 320;

/** Nine beats fit a line on a 320-point screen. */
export function useBeatWidth(): number {
  return useContentWidth() < NARROW_CONTENT_WIDTH ? 28 : 32;
}

/** A wrong beat has a dashed border as well as a colour. */
export function BeatCell({ kana, romaji, isCorrect }: Props) {
  const width = useBeatWidth() - 2 * CELL_MARGIN;
  const isRomajiShown = usePreferencesStore((state) => state.isRomajiShown);
  const { foreground, container } = getToneColours(useAppTheme(), isCorrect ? "success" : "error");
  return (
    <View
      style={[
        styles.cell,
        { width, backgroundColor: container, borderColor: foreground },
        !isCorrect && styles.wrong,
      ]}
    >
      <AppText
        allowFontScaling={false}
        style={{ color: foreground, fontSize: kana.length > 1 ? width * 0.43 : 18 }}
      >
        {kana}
      </AppText>
      {isRomajiShown && (
        <AppText allowFontScaling={false} style={[styles.romaji, { color: foreground }]}>
          {romaji}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: 36,
    marginHorizontal: CELL_MARGIN,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
  },
  romaji: { fontSize: 11, lineHeight: 14, paddingBottom: 3 },
  wrong: { borderWidth: 1.5, borderStyle: "dashed" },
});
