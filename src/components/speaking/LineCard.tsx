import { StyleSheet, View } from "react-native";

import { LookupText } from "@/components/dictionary/LookupText";
import { AppText } from "@/components/ui/AppText";
import { AudioButton } from "@/components/ui/AudioButton";
import { Card } from "@/components/ui/Card";
import type { Line } from "@/data/generated";

type Props = { line: Line; overline?: string };

export function LineCard({ line, overline }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        {overline !== undefined && <AppText variant="overline">{overline}</AppText>}
        <LookupText text={line} size={20} />
        {line.meaning !== null && <AppText variant="label">{line.meaning}</AppText>}
      </View>
      <AudioButton audioKey={line.audioKey} label={`Play ${line.text}`} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: 12 },
  text: { flex: 1, gap: 2 },
});
