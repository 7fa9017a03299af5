import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { FontScaleLimit } from "@/components/ui/fontScaleLimit";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useAppTheme } from "@/theme/theme";
import { RADIUS } from "@/theme/tokens";

export type TileState = "idle" | "selected" | "mismatched" | "matched";

type Props = { state: TileState; onPress: () => void; children: ReactNode };

export const LEAVE_MILLISECONDS = 450;

/** Two tiles share the width, so larger text would break a word. */
const MAXIMUM_SCALE = 1.4;

export function MatchingTile({ state, onPress, children }: Props) {
  const { colors } = useAppTheme();
  const isMatched = state === "matched";
  const opacity = useSharedValue(1);
  const leaveStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: 0.9 + 0.1 * opacity.get() }],
  }));
  const [backgroundColor, borderColor] = {
    idle: [colors.surface, colors.surface],
    selected: [colors.primaryContainer, colors.primary],
    mismatched: [colors.errorContainer, colors.error],
    matched: [colors.successContainer, colors.success],
  }[state];

  useEffect(() => {
    if (isMatched) opacity.set(withTiming(0, { duration: LEAVE_MILLISECONDS }));
  }, [isMatched, opacity]);

  return (
    <Animated.View aria-hidden={isMatched} style={[styles.slot, leaveStyle]}>
      <Touchable
        role="checkbox"
        aria-checked={state === "selected"}
        disabled={isMatched}
        onPress={onPress}
        style={[styles.tile, { backgroundColor, borderColor }]}
      >
        <FontScaleLimit value={MAXIMUM_SCALE}>{children}</FontScaleLimit>
        {state === "mismatched" && (
          <View style={styles.mark}>
            <Icon name="close-circle" size={18} colour={colors.error} />
          </View>
        )}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  tile: {
    flexGrow: 1,
    minHeight: 64,
    justifyContent: "center",
    padding: 6,
    borderWidth: 2,
    borderRadius: RADIUS,
  },
  mark: { position: "absolute", top: 2, right: 2 },
});
