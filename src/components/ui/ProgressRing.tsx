import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { useAppTheme } from "@/theme/theme";

import { AppText } from "./AppText";

type Props = {
  /** The full description for screen readers, such as "Score 82 out of 100". */
  label: string;
  text: string;
  /** From 0 to 1. */
  fraction: number;
  size?: number;
  colour?: string;
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_MILLISECONDS = 600;

export function ProgressRing({ label, text, fraction, size = 60, colour }: Props) {
  const { colors } = useAppTheme();
  const strokeWidth = size * 0.11;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };
  const fill = useSharedValue(0);
  const fillProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fill.get()),
  }));

  useEffect(() => {
    fill.set(withTiming(Math.min(1, fraction), { duration: FILL_MILLISECONDS }));
  }, [fill, fraction]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.outlineVariant} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colour ?? colors.primary}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={fillProps}
            />
          )}
        </Svg>
      </View>
      <AppText
        variant="title"
        allowFontScaling={false}
        style={{ fontSize: size * 0.33, lineHeight: size * 0.42 }}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
