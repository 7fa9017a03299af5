import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/theme/theme";

type Props = { label: string; /** From 0 to 1. */ fraction: number; trackColour?: string };

export function ProgressBar({ label, fraction, trackColour }: Props) {
  const { colors } = useAppTheme();
  const percentage = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: trackColour ?? colors.outlineVariant }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
});
