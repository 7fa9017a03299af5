import { StyleSheet, View } from "react-native";

import { getToneColours, useAppTheme, type Tone } from "@/theme/theme";

import { Icon, type IconName } from "./Icon";

type Props = { name: IconName; tone?: Tone; size?: number };

export function IconBadge({ name, tone = "primary", size = 40 }: Props) {
  const { foreground, container } = getToneColours(useAppTheme(), tone);
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: container },
      ]}
    >
      <Icon name={name} size={size * 0.55} colour={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
});
