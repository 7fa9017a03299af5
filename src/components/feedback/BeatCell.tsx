import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { getToneColours, useAppTheme } from "@/theme/theme";

type Props = { kana: string; isCorrect: boolean };

export const BEAT_WIDTH = 32;

/** A wrong beat has a dashed border as well as a colour. */
export function BeatCell({ kana, isCorrect }: Props) {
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
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: BEAT_WIDTH - 2,
    height: 36,
    marginHorizontal: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
  },
  wrong: { borderWidth: 1.5, borderStyle: "dashed" },
});
