import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SCREEN_MARGIN } from "@/theme/tokens";

import { AppText } from "./AppText";

type Props = { title: string; greeting?: string; actions?: ReactNode };

export function TabHeader({ title, greeting, actions }: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        {greeting !== undefined && (
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {greeting}
          </AppText>
        )}
        <AppText role="heading" variant="display">
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 14,
    paddingBottom: 10,
  },
  text: { flex: 1 },
});
