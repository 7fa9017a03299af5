import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useAppTheme } from "@/theme/theme";
import { MINIMUM_TARGET } from "@/theme/tokens";

type Props = {
  /** Shown until a value is chosen. */
  name: string;
  valueLabel: string | undefined;
  onPress: () => void;
};

export function FilterChip({ name, valueLabel, onPress }: Props) {
  const { colors } = useAppTheme();
  const color = valueLabel ? colors.onPrimary : colors.onSurface;
  return (
    <Touchable
      aria-label={`${name}: ${valueLabel ?? "any"}`}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: valueLabel ? colors.primary : colors.surface }]}
    >
      <AppText variant="label" style={[styles.label, { color }]}>
        {valueLabel ?? name}
      </AppText>
      <Icon name="chevron-down" size={20} colour={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MINIMUM_TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingLeft: 14,
    paddingRight: 8,
    borderRadius: MINIMUM_TARGET / 2,
  },
  label: { flexShrink: 1 },
});
