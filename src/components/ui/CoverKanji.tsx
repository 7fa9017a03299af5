import { StyleSheet, Text } from "react-native";

import { useAppTheme } from "@/theme/theme";
import { JAPANESE_FONT } from "@/theme/tokens";

type Props = { kanji: string; size: number };

/** A unit's cover art, in the colour of the enclosing scope. */
export function CoverKanji({ kanji, size }: Props) {
  const { colors } = useAppTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.kanji, { color: colors.primary, fontSize: size, lineHeight: size * 1.2 }]}
    >
      {kanji}
    </Text>
  );
}

const styles = StyleSheet.create({
  kanji: { fontFamily: JAPANESE_FONT, textAlign: "center", includeFontPadding: false },
});
