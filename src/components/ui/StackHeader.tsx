import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MINIMUM_TARGET } from "@/theme/tokens";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

type Props = {
  title?: string;
  subtitle?: string;
  /** "close" suits a task that covers the app, such as a drill. */
  exit?: "back" | "close";
  /** Replaces the default, which pops the screen. */
  onExit?: () => void;
  action?: ReactNode;
  /** Replaces the title. */
  children?: ReactNode;
};

const EXIT_BUTTONS = {
  back: { icon: "chevron-left", label: "Back" },
  close: { icon: "close", label: "Close" },
} as const;

export function StackHeader({ title, subtitle, exit = "back", onExit, action, children }: Props) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton {...EXIT_BUTTONS[exit]} onPress={onExit ?? (() => navigation.goBack())} />
      <View style={styles.centre}>
        {title !== undefined && (
          <AppText role="heading" variant="heading" isCentred>
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="footnote" tone="secondary" isCentred>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 4, padding: 8 },
  centre: { flex: 1 },
  action: { minWidth: MINIMUM_TARGET, alignItems: "flex-end" },
});
