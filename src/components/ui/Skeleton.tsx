import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useAppTheme } from "@/theme/theme";
import { RADIUS } from "@/theme/tokens";

type Props = {
  /** The height of each block, in the shape of the loaded content. */ heights: number[];
};

const PULSE_MILLISECONDS = 800;
const PULSE_OPACITY = 0.5;

/** Placeholder blocks that pulse, unless the system asks for reduced motion. */
export function Skeleton({ heights }: Props) {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_MILLISECONDS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.blocks, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View
          key={index}
          style={[styles.block, { height, backgroundColor: colors.outlineVariant }]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: 14 },
  block: { borderRadius: RADIUS },
});
