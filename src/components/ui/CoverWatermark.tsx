import { StyleSheet, View } from "react-native";
import Svg, { Text } from "react-native-svg";

import { useAppTheme } from "@/theme/theme";
import { JAPANESE_FONT } from "@/theme/tokens";

type Props = { kanji: string };

const SIZE = 170;

export function CoverWatermark({ kanji }: Props) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.watermark}>
      <Svg width={SIZE} height={SIZE}>
        <Text
          y={SIZE * 0.88}
          fontSize={SIZE}
          fontFamily={JAPANESE_FONT}
          fill={colors.onSurface}
          opacity={0.12}
        >
          {kanji}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  watermark: { position: "absolute", top: -14, right: -18 },
});
