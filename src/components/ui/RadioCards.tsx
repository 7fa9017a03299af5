import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/theme/theme";
import { GAP, RADIUS } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export type RadioOption<Value> = {
  value: Value;
  label: string;
  description?: string;
  trailing?: ReactNode;
};

type Props<Value> = {
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function RadioCards<Value>({ label, options, value, onChange }: Props<Value>) {
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const borderColor = isSelected ? colors.primary : colors.outlineVariant;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
          >
            <Icon
              name={isSelected ? "radiobox-marked" : "radiobox-blank"}
              colour={isSelected ? colors.primary : colors.onSurfaceVariant}
            />
            <View style={styles.text}>
              <AppText variant="heading">{option.label}</AppText>
              {option.description !== undefined && (
                <AppText variant="caption" tone="secondary">
                  {option.description}
                </AppText>
              )}
            </View>
            {option.trailing}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: GAP },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    padding: 14,
    borderWidth: 2,
    borderRadius: RADIUS,
  },
  text: { flex: 1 },
});
