import { ActivityIndicator, StyleSheet } from "react-native";

import { getToneColours, useAppTheme, type Tone } from "@/theme/theme";
import { MINIMUM_TARGET } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: "plain" | "tonal" | "filled";
  tone?: Tone;
  size?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  tone = variant === "plain" ? "neutral" : "primary",
  size = MINIMUM_TARGET,
  isLoading = false,
  isDisabled = false,
}: Props) {
  const theme = useAppTheme();
  const { foreground, container } = getToneColours(theme, tone);
  const backgroundColor = { filled: foreground, tonal: container, plain: "transparent" }[variant];
  const colour = variant === "filled" ? theme.colors.onPrimary : foreground;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={label}
      aria-busy={isLoading}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colour} aria-hidden />
      ) : (
        <Icon name={icon} size={size * 0.55} colour={colour} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
