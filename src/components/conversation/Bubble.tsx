import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { TurnRole } from "@/data/generated";
import { useAppTheme } from "@/theme/theme";
import { GAP, RADIUS } from "@/theme/tokens";

type Props = { speaker: TurnRole; footer?: ReactNode; children: ReactNode };

export function Bubble({ speaker, footer, children }: Props) {
  const { colors } = useAppTheme();
  const backgroundColor = speaker === "user" ? colors.primary : colors.surface;
  return (
    <View style={[styles.bubble, styles[speaker]]}>
      <View style={[styles.content, { backgroundColor }]}>{children}</View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: "88%", borderRadius: RADIUS, overflow: "hidden" },
  ai: { alignSelf: "flex-start", borderTopLeftRadius: 4 },
  user: { alignSelf: "flex-end", borderTopRightRadius: 4 },
  content: { gap: 4, paddingHorizontal: 14, paddingVertical: GAP - 2 },
});
