import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import type { ThemeScore } from "@/data/generated";
import { ColourScope } from "@/theme/ColourScope";

type Props = { themes: ThemeScore[] };

export function ThemeScores({ themes }: Props) {
  return (
    <Card>
      <AppText role="heading" variant="heading">
        Speaking score by theme
      </AppText>
      {themes.length === 0 && (
        <AppText variant="caption" tone="secondary">
          Say a sentence out loud in any lesson, and its theme gets a score here.
        </AppText>
      )}
      {themes.map(({ theme, title, colour, averageScore }) => (
        <View
          key={theme}
          accessible
          role="img"
          aria-label={`${title}: ${averageScore} out of 100`}
          style={styles.row}
        >
          <AppText variant="caption" style={styles.column}>
            {title}
          </AppText>
          <View style={styles.column}>
            <ColourScope unitColour={colour}>
              <ProgressBar label={title} fraction={averageScore / 100} />
            </ColourScope>
          </View>
          <AppText variant="label" style={styles.score}>
            {averageScore}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  column: { flex: 1 },
  score: { minWidth: 28, textAlign: "right" },
});
