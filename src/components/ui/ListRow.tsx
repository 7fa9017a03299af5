import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useAppTheme } from "@/theme/theme";
import { GAP } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  description?: string;
  /** Decorative: large text on a narrow screen takes its space. */
  leading?: ReactNode;
  /** Replaces the chevron. It is outside the row's press area, so it can be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
};

/** In points at the default text size. Below it, `leading` would break a long title mid-word. */
const MINIMUM_WIDTH_FOR_LEADING = 190;

export function ListRow({ title, description, leading, trailing, onPress }: Props) {
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const content = (
    <>
      {width / fontScale >= MINIMUM_WIDTH_FOR_LEADING && leading}
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        )}
      </View>
      {onPress && !trailing && <Icon name="chevron-right" colour={colors.onSurfaceVariant} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: 16,
    paddingVertical: GAP,
  },
  text: { flex: 1 },
  trailing: { paddingRight: GAP },
});
