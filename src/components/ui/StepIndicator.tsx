import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/theme/theme";

type Props = { stepIndex: number; stepCount: number };

export function StepIndicator({ stepIndex, stepCount }: Props) {
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.segments}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index <= stepIndex ? colors.primary : colors.outlineVariant },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: "row", gap: 4 },
  segment: { flex: 1, height: 6, borderRadius: 3 },
});
