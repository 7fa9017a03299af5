import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { useAppTheme } from "@/theme/theme";
import { GOLD } from "@/theme/tokens";

import { Confetti } from "./Confetti";

type Props = { /** The diameter of `children`. */ innerSize: number; children: ReactNode };

const PETAL_COUNT = 10;
// In the units of the view box, whose origin is its centre.
const VIEW_BOX_SIZE = 100;
const INNER_DIAMETER = 66;
const PETAL_BASE_RADIUS = 39;
const PETAL_RADIUS = 12.6;
const PETAL_ENTRY = ZoomIn.delay(250).duration(350);

const OUTLINE = Array.from({ length: PETAL_COUNT + 1 }, (_, index) => {
  const angle = (2 * Math.PI * index) / PETAL_COUNT;
  const command = index === 0 ? "M" : `A ${PETAL_RADIUS} ${PETAL_RADIUS} 0 0 1`;
  const coordinates = [Math.cos(angle), Math.sin(angle)];
  return [command, ...coordinates.map((value) => (value * PETAL_BASE_RADIUS).toFixed(2))].join(" ");
}).join(" ");

/** The flower that Japanese teachers draw round good work, with confetti. For a full-colour screen. */
export function Hanamaru({ innerSize, children }: Props) {
  const { colors } = useAppTheme();
  const size = (innerSize * VIEW_BOX_SIZE) / INNER_DIAMETER;
  const origin = -VIEW_BOX_SIZE / 2;
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Animated.View aria-hidden entering={PETAL_ENTRY} style={StyleSheet.absoluteFill}>
        <Svg
          width={size}
          height={size}
          viewBox={`${origin} ${origin} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        >
          <Path
            d={`${OUTLINE} Z`}
            fill={colors.surface}
            stroke={GOLD}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
      <Confetti />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
});
