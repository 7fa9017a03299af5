import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useAppTheme } from "@/theme/theme";

type Props = { title: string; description: string; icon: IconName; onPress: () => void };

/** Two tiles fit a 320-point screen at this width, and one once the text is enlarged. */
const MINIMUM_WIDTH = 130;

export function ModeTile({ title, description, icon, onPress }: Props) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const flexBasis = MINIMUM_WIDTH * fontScale;
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${title}, ${description}`}
      style={[styles.tile, { flexBasis, backgroundColor: colors.primaryContainer }]}
    >
      <Icon name={icon} size={48} colour={colors.primary} />
      <View>
        <AppText variant="heading" isCentred>
          {title}
        </AppText>
        <AppText variant="caption" isCentred>
          {description}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: "center", gap: 8, paddingHorizontal: 6, paddingVertical: 20 },
});
