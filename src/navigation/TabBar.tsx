import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useAppTheme } from "@/theme/theme";

const TAB_ICONS: Record<string, IconName> = {
  Today: "white-balance-sunny",
  Course: "view-grid",
  Talk: "forum",
  Study: "cards",
  Progress: "chart-box",
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useAppTheme();
  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.surface,
    borderTopColor: colors.outlineVariant,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? colors.primary : colors.onSurfaceVariant;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[name]!} size={26} colour={color} />
            <AppText
              variant="footnote"
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
              style={{ color, fontWeight: isSelected ? "700" : "500" }}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 7 },
});
