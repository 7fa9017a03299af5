import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useAppTheme } from "@/theme/theme";
import { RADIUS } from "@/theme/tokens";
import { formatCount } from "@/utils/text";

type Props = { streak: number; lessonCount: number; averageScore: number | null };

export function StatTiles({ streak, lessonCount, averageScore }: Props) {
  const { colors } = useAppTheme();
  const stats = [
    { value: streak, caption: "day streak", label: `${streak}-day streak` },
    {
      value: lessonCount,
      caption: lessonCount === 1 ? "lesson" : "lessons",
      label: `${formatCount(lessonCount, "lesson")} finished`,
    },
    {
      value: averageScore ?? "–",
      caption: "avg. score",
      label: `Average speaking score: ${averageScore ?? "none yet"}`,
    },
  ];
  return (
    <View style={styles.tiles}>
      {stats.map(({ value, caption, label }) => (
        <View
          key={caption}
          accessible
          role="img"
          aria-label={label}
          style={[styles.tile, { backgroundColor: colors.surface }]}
        >
          <AppText variant="title">{value}</AppText>
          <AppText variant="footnote" tone="secondary" maxFontSizeMultiplier={1.5}>
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: 12 },
  tile: { flex: 1, borderRadius: RADIUS, paddingLeft: 14, paddingRight: 4, paddingVertical: 12 },
});
