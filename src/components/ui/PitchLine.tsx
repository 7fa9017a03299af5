import { StyleSheet, View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";

import { useAppTheme } from "@/theme/theme";

import { AppText } from "./AppText";

type Props = {
  morae: readonly { kana: string; isHigh: boolean }[];
  /** Horizontal distance between dots; every other dimension scales with it. */
  spacing?: number;
  isKanaHidden?: boolean;
  colour?: string;
};

/** The pitch accent of a word: a dot for each mora, high or low, joined by a line. */
export function PitchLine({ morae, spacing = 38, isKanaHidden = false, colour }: Props) {
  const { colors } = useAppTheme();
  const stroke = colour ?? colors.primary;
  const dotRadius = spacing * 0.15;
  const height = spacing * 0.95;
  const points = morae.map(({ isHigh }, index) => ({
    x: (index + 0.5) * spacing,
    y: isHigh ? dotRadius : height - dotRadius,
  }));
  const description = morae.map(({ kana, isHigh }) => `${kana} ${isHigh ? "high" : "low"}`);
  return (
    <View accessible role="img" aria-label={`Pitch: ${description.join(", ")}`} style={styles.line}>
      <Svg width={morae.length * spacing} height={height}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
          stroke={stroke}
          strokeWidth={spacing * 0.07}
          fill="none"
        />
        {points.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={dotRadius} fill={stroke} />
        ))}
      </Svg>
      {!isKanaHidden && (
        <View style={styles.kanaRow}>
          {morae.map(({ kana }, index) => (
            <AppText
              key={index}
              isCentred
              allowFontScaling={false}
              style={{ width: spacing, fontSize: spacing * 0.48, lineHeight: spacing * 0.8 }}
            >
              {kana}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: "center", gap: 4 },
  kanaRow: { flexDirection: "row" },
});
