import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { useAppTheme } from "@/theme/theme";
import { UNIT_COLOURS } from "@/theme/tokens";

type PieceProps = { index: number; colour: string; radius: number; progress: SharedValue<number> };

const PIECE_COUNT = 30;
const BURST_MILLISECONDS = 1500;
/** Spreads any number of pieces evenly round a circle, in no visible order. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function ConfettiPiece({ index, colour, radius, progress }: PieceProps) {
  const angle = index * GOLDEN_ANGLE;
  const distance = radius * (0.55 + (0.45 * index) / PIECE_COUNT);
  const flightStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const spread = distance * (1 - (1 - time) ** 4);
    return {
      opacity: Math.min(1, time * 12, (1 - time) * 3),
      transform: [
        { translateX: Math.cos(angle) * spread },
        { translateY: Math.sin(angle) * spread * 0.8 + radius * 0.35 * time ** 2 },
        { rotate: `${angle + time * 7}rad` },
      ],
    };
  });
  const shapeStyle = index % 4 === 0 ? styles.dot : styles.strip;
  return <Animated.View style={[shapeStyle, { backgroundColor: colour }, flightStyle]} />;
}

/** One burst from the centre of its parent, on mount. With reduced motion it ends at once. */
export function Confetti({ radius = 170 }: { radius?: number }) {
  const { dark, isFullColour } = useAppTheme();
  const colours = Object.values(UNIT_COLOURS).map(({ pale, strong }) =>
    dark || isFullColour ? pale : strong,
  );
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: BURST_MILLISECONDS, easing: Easing.linear })),
    [progress],
  );
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.origin]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece
          key={index}
          index={index}
          colour={colours[index % colours.length]!}
          radius={radius}
          progress={progress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  dot: { position: "absolute", width: 10, height: 10, borderRadius: 5 },
  strip: { position: "absolute", width: 14, height: 6, borderRadius: 2 },
});
