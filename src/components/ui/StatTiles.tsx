import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/theme/theme";
import { GAP, RADIUS } from "@/theme/tokens";

import { AppText } from "./AppText";

type Statistic = {
  value: number | string;
  caption: string;
  /** For screen readers. The default is the value and then the caption. */
  label?: string;
};

type Props = { statistics: Statistic[] };

/** Three tiles share the width, so larger text would break a word. */
const MAXIMUM_SCALE = 1.5;

export function StatTiles({ statistics }: Props) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.tiles}>
      {statistics.map(({ value, caption, label = `${value} ${caption}` }) => (
        <View
          key={caption}
          accessible
          role="img"
          aria-label={label}
          style={[styles.tile, { backgroundColor: colors.surface }]}
        >
          <AppText variant="title" maxFontSizeMultiplier={MAXIMUM_SCALE}>
            {value}
          </AppText>
          <AppText variant="footnote" tone="secondary" maxFontSizeMultiplier={MAXIMUM_SCALE}>
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: GAP },
  tile: { flex: 1, borderRadius: RADIUS, paddingLeft: 14, paddingRight: 4, paddingVertical: GAP },
});
