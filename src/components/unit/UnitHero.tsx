import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { CoverKanji } from "@/components/ui/CoverKanji";
import type { CourseUnit } from "@/data/course";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useAppTheme } from "@/theme/theme";
import { GAP, SCREEN_MARGIN } from "@/theme/tokens";
import { capitaliseText } from "@/utils/text";

type Props = { unit: CourseUnit };

/** At normal text size; below it the title needs the whole width. */
const MINIMUM_WIDTH_FOR_COVER = 300;

/** Continues the header's colour, but scrolls, so that large text leaves room for the lessons. */
export function UnitHero({ unit }: Props) {
  const backgroundColor = useAppTheme().colors.primaryContainer;
  const { width, height, fontScale } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.hero, { backgroundColor }]}>
      <View style={[styles.overscroll, { height, backgroundColor }]} />
      <View style={styles.text}>
        <AppText variant="overline" tone="primary">
          {`Unit ${unit.order} · ${capitaliseText(unit.level)}`}
        </AppText>
        <AppText role="heading" variant={isShortScreen ? "title" : "display"}>
          {unit.title}
        </AppText>
        <AppText>{unit.description}</AppText>
      </View>
      {width / fontScale >= MINIMUM_WIDTH_FOR_COVER && (
        <CoverKanji kanji={unit.coverKanji} size={width * 0.22} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    marginHorizontal: -SCREEN_MARGIN,
    marginTop: -4,
    marginBottom: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN,
  },
  // Fills the gap that iOS opens above the content when it is pulled down.
  overscroll: { position: "absolute", bottom: "100%", left: 0, right: 0 },
  text: { flex: 1, gap: 2 },
});
