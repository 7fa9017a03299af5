import { use, useState, type ComponentRef, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppTheme } from "@/theme/theme";
import { JAPANESE_FONT, RADIUS } from "@/theme/tokens";

import { AppText } from "./AppText";
import { FontScaleLimit } from "./fontScaleLimit";

type Props = Omit<TextInputProps, "style"> & {
  label: string;
  /** Keeps the label for screen readers only, where the placeholder or context shows it. */
  isLabelHidden?: boolean;
  isJapanese?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

export function TextField({
  label,
  isLabelHidden = false,
  isJapanese = false,
  hint,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColour = isFocused ? colors.primary : colors.outline;
  const borderColor = error ? colors.error : idleBorderColour;
  const message = error ?? hint;
  useAnnouncement(error ?? null);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" tone="secondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, { borderColor, backgroundColor: colors.surface }]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          maxFontSizeMultiplier={use(FontScaleLimit)}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, isJapanese && styles.japanese, { color: colors.onSurface }]}
          {...inputProps}
        />
        {trailing}
      </View>
      {message !== undefined && (
        <AppText variant="caption" tone={error ? "error" : "secondary"}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 4,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  leading: { paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    maxHeight: 150,
    paddingHorizontal: 14,
    paddingVertical: 12,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  japanese: { fontFamily: JAPANESE_FONT, includeFontPadding: false },
});
