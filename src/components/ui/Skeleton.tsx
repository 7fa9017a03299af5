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

/** The height of each block, in the shape of the loaded content. A nested array is one row. */
export type SkeletonHeights = (number | number[])[];

type Props = { heights: SkeletonHeights };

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
      {heights.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {[row].flat().map((height, index) => (
            <View
              key={index}
              style={[styles.block, { height, backgroundColor: colors.outlineVariant }]}
            />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: 14 },
  row: { flexDirection: "row", gap: 14 },
  block: { flex: 1, borderRadius: RADIUS },
});
