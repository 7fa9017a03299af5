import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

type Props = Omit<ComponentProps<typeof TouchableRipple>, "children" | "style"> & {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The pressable base of every control: a button role, press feedback and a disabled look. */
export function Touchable({ style, children, ...rippleProps }: Props) {
  return (
    <TouchableRipple
      role="button"
      borderless
      style={[style, rippleProps.disabled && styles.disabled]}
      {...rippleProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
