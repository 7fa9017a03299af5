import { StyleSheet, Text, View } from "react-native";

import type { CourseUnit } from "@/data/course";
import { ColourScope } from "@/theme/ColourScope";
import { useAppTheme } from "@/theme/theme";
import { JAPANESE_FONT, RADIUS } from "@/theme/tokens";

type Props = { units: CourseUnit[]; firstUnitId: string | undefined };

const FAN_TRANSFORMS = [
  [{ rotate: "-9deg" }, { translateY: 6 }],
  [{ rotate: "-3deg" }],
  [{ rotate: "3deg" }],
  [{ rotate: "9deg" }, { translateY: 6 }],
];

function Cover({ kanji, index }: { kanji: string; index: number }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.cover,
        { backgroundColor: colors.primaryContainer, transform: FAN_TRANSFORMS[index] },
      ]}
    >
      <Text allowFontScaling={false} style={[styles.kanji, { color: colors.primary }]}>
        {kanji}
      </Text>
    </View>
  );
}

/** A fan of paid units' covers, starting at `firstUnitId`. */
export function UnitCovers({ units, firstUnitId }: Props) {
  const paidUnits = units.filter((unit) => !unit.freePreview);
  const firstIndex = paidUnits.findIndex((unit) => unit.id === firstUnitId);
  const startIndex = Math.max(0, Math.min(firstIndex, paidUnits.length - FAN_TRANSFORMS.length));
  return (
    <View aria-hidden style={styles.fan}>
      {paidUnits.slice(startIndex, startIndex + FAN_TRANSFORMS.length).map((unit, index) => (
        <ColourScope key={unit.id} unitColour={unit.colour}>
          <Cover kanji={unit.coverKanji} index={index} />
        </ColourScope>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { height: 86, flexDirection: "row", justifyContent: "center", gap: 8 },
  cover: {
    width: 64,
    height: 76,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS,
  },
  kanji: { fontFamily: JAPANESE_FONT, fontSize: 38, lineHeight: 50 },
});
