import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useAppTheme } from "@/theme/theme";
import { GAP, RADIUS } from "@/theme/tokens";

import { Touchable } from "./Touchable";

type Props = {
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({ onPress, accessibilityLabel, style, children }: Props) {
  const { colors } = useAppTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.surface }, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, padding: 16, gap: GAP, overflow: "hidden" },
});
