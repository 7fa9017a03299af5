import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { useAppTheme } from "@/theme/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; colour?: string };

/** Decorative: the control that contains it carries the accessible label. */
export function Icon({ name, size = 24, colour }: Props) {
  const { colors } = useAppTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colour ?? colors.onSurface}
      aria-hidden
    />
  );
}
