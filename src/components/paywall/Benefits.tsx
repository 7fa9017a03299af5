import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconBadge } from "@/components/ui/IconBadge";
import { GAP } from "@/theme/tokens";

const BENEFITS = [
  { icon: "view-grid", text: "Every lesson, casual to formal" },
  { icon: "microphone", text: "Feedback on every sound" },
  { icon: "forum", text: "A partner to talk to every day" },
] as const;

export function Benefits() {
  return (
    <View style={styles.benefits}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={styles.benefit}>
          <IconBadge name={icon} size={34} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: 10 },
  benefit: { flexDirection: "row", alignItems: "center", gap: GAP },
  text: { flex: 1 },
});
