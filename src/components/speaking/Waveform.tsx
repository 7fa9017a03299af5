import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/theme/theme";

type Props = { /** In dBFS, oldest first. */ levels: number[]; height: number };

const BAR_COUNT = 32;
const BAR_WIDTH = 4;
/** The range of speech on a phone's meter, in dBFS. */
const QUIETEST_LEVEL = -55;
const LOUDEST_LEVEL = -10;

export function Waveform({ levels, height }: Props) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[styles.bars, { height }]}>
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const level = levels[index];
        const fraction =
          ((level ?? QUIETEST_LEVEL) - QUIETEST_LEVEL) / (LOUDEST_LEVEL - QUIETEST_LEVEL);
        const barStyle = {
          height: Math.max(BAR_WIDTH, Math.min(1, fraction) * height),
          backgroundColor: level === undefined ? colors.outlineVariant : colors.primary,
        };
        return <View key={index} style={[styles.bar, barStyle]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "center", gap: 4 },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
