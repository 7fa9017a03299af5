import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/theme/theme";
import { RADIUS } from "@/theme/tokens";

type Props = {
  /** The height of each block, in the shape of the loaded content. */ heights: number[];
};

export function Skeleton({ heights }: Props) {
  const { colors } = useAppTheme();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.blocks}>
      {heights.map((height, index) => (
        <View
          key={index}
          style={[styles.block, { height, backgroundColor: colors.outlineVariant }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: 14 },
  block: { borderRadius: RADIUS, opacity: 0.7 },
});
