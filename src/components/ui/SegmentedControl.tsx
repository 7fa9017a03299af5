import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/theme/theme";
import { MAXIMUM_BAR_FONT_SCALE, MINIMUM_TARGET } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single choice among a few short options, as pills in a track that wraps. */
export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.primaryContainer }]}>
              <AppText
                variant="label"
                tone={isSelected ? "primary" : "secondary"}
                maxFontSizeMultiplier={MAXIMUM_BAR_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderWidth: 1,
    borderRadius: MINIMUM_TARGET / 2,
  },
  option: { flexGrow: 1, minHeight: MINIMUM_TARGET, padding: 3, borderRadius: MINIMUM_TARGET / 2 },
  pill: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 10,
    borderRadius: MINIMUM_TARGET / 2,
  },
});
