import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useAppTheme } from "@/theme/theme";
import { MINIMUM_TARGET, RADIUS, UNIT_COLOURS, type UnitColour } from "@/theme/tokens";

type Props = { kanji: string; colour: UnitColour };

export function CoverBadge({ kanji, colour }: Props) {
  const { dark } = useAppTheme();
  const { strong, soft, pale, deep } = UNIT_COLOURS[colour];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: dark ? deep : soft }]}>
      <AppText allowFontScaling={false} style={[styles.kanji, { color: dark ? pale : strong }]}>
        {kanji}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: MINIMUM_TARGET,
    height: MINIMUM_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS,
  },
  kanji: { fontSize: 24, lineHeight: 32 },
});
