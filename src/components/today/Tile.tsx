import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";

type Props = { icon: IconName; title: string; detail: string; onPress: () => void };

const MINIMUM_WIDTH = 130;

export function Tile({ icon, title, detail, onPress }: Props) {
  const flexBasis = MINIMUM_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${title}, ${detail}`}
      style={[styles.tile, { flexBasis }]}
    >
      <IconBadge name={icon} />
      <View>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1 },
});
