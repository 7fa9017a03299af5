import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { getToneColours, useAppTheme, type Tone } from "@/theme/theme";
import { MINIMUM_TARGET, RADIUS } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  onPress: () => void;
  variant?: "filled" | "tonal" | "text";
  tone?: Tone;
  icon?: IconName;
  /** A 44-point pill, for secondary actions beside content. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "filled",
  tone = "primary",
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const theme = useAppTheme();
  const { foreground, container } = getToneColours(theme, tone);
  const backgroundColor = { filled: foreground, tonal: container, text: "transparent" }[variant];
  const color = variant === "filled" ? theme.colors.onPrimary : foreground;
  // On a full-colour screen all text is white, so colour cannot mark a link.
  const isUnderlined = variant === "text" && theme.isFullColour;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      {isLoading && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} colour={color} />}
      <AppText
        variant={isCompact ? "label" : "heading"}
        isCentred
        style={[styles.label, { color }, isUnderlined && styles.underlined]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  compact: { minHeight: MINIMUM_TARGET, borderRadius: MINIMUM_TARGET / 2, paddingHorizontal: 16 },
  label: { flexShrink: 1 },
  underlined: { fontWeight: "400", textDecorationLine: "underline" },
});
