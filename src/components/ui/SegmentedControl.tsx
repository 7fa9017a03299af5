import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/theme/theme";
import { MINIMUM_TARGET } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single choice among a few short options, as a wrapping row of pills. */
export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && { backgroundColor: colors.primaryContainer }]}
          >
            <AppText variant="label" tone={isSelected ? "primary" : "secondary"}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap" },
  option: {
    minHeight: MINIMUM_TARGET,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: MINIMUM_TARGET / 2,
  },
});
