import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { usePreferencesStore } from "@/stores/preferences";
import { getToneColours, useAppTheme } from "@/theme/theme";

import { getBeatRomaji } from "./beatRomaji";

type Props = { kana: string; isCorrect: boolean; isLast: boolean };

export const BEAT_WIDTH = 32;

/** A wrong beat has a dashed border as well as a colour. */
export function BeatCell({ kana, isCorrect, isLast }: Props) {
  const isRomajiShown = usePreferencesStore((state) => state.isRomajiShown);
  const { foreground, container } = getToneColours(useAppTheme(), isCorrect ? "success" : "error");
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: container, borderColor: foreground },
        !isCorrect && styles.wrong,
      ]}
    >
      <AppText
        allowFontScaling={false}
        style={{ color: foreground, fontSize: kana.length > 1 ? 13 : 18 }}
      >
        {kana}
      </AppText>
      {isRomajiShown && (
        <AppText allowFontScaling={false} style={[styles.romaji, { color: foreground }]}>
          {getBeatRomaji(kana, isLast)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: BEAT_WIDTH - 2,
    minHeight: 36,
    marginHorizontal: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
  },
  romaji: { fontSize: 11, lineHeight: 14, paddingBottom: 3 },
  wrong: { borderWidth: 1.5, borderStyle: "dashed" },
});
