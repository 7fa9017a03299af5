import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CoverWatermark } from "@/components/ui/CoverWatermark";
import { useAppTheme } from "@/theme/theme";

/** Replaces the next lesson once the course is finished. Rendered inside a full-colour scope. */
export function DailyRoundHero() {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  return (
    <Card style={[styles.card, { backgroundColor: colors.background }]}>
      <CoverWatermark kanji="続" />
      <AppText variant="overline">Course complete</AppText>
      <AppText role="heading" variant="title">
        Your daily round
      </AppText>
      <Button
        label="Say your weak sentences"
        icon="microphone"
        onPress={() => navigation.navigate("WeakSpot", {})}
      />
      <Button
        label="Play a scenario"
        icon="forum"
        variant="tonal"
        onPress={() => navigation.navigate("Tabs", { screen: "Talk" })}
      />
      <Button
        label="Review due words"
        icon="cards"
        variant="tonal"
        onPress={() => navigation.navigate("Drills", {})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20 },
});
