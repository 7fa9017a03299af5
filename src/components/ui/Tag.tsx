import { StyleSheet, View } from "react-native";

import { getToneColours, useAppTheme, type Tone } from "@/theme/theme";

import { AppText } from "./AppText";

type Props = { label: string; tone?: Tone };

/** A small label that describes its neighbour. It cannot be pressed. */
export function Tag({ label, tone = "neutral" }: Props) {
  const { foreground, container } = getToneColours(useAppTheme(), tone);
  return (
    <View style={[styles.tag, { backgroundColor: container }]}>
      <AppText variant="footnote" style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, borderRadius: 6, paddingHorizontal: 7, paddingVertical: 2 },
  label: { fontWeight: "600" },
});
