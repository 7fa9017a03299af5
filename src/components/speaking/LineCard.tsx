import { StyleSheet, View } from "react-native";

import { LookupText } from "@/components/dictionary/LookupText";
import { AppText } from "@/components/ui/AppText";
import { AudioButton } from "@/components/ui/AudioButton";
import { Card } from "@/components/ui/Card";
import type { Line } from "@/data/generated";
import { useContentWidth } from "@/hooks/useContentWidth";

type Props = { line: Line; overline?: string };

/** The card's padding and the audio button. */
const RESERVED_WIDTH = 88;

export function LineCard({ line, overline }: Props) {
  const lineWidth = useContentWidth() - RESERVED_WIDTH;
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        {overline !== undefined && <AppText variant="overline">{overline}</AppText>}
        <LookupText text={line} size={20} lineWidth={lineWidth} />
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
