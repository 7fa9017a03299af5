import { StyleSheet, View } from "react-native";

import { LookupText } from "@/components/dictionary/LookupText";
import { AppText } from "@/components/ui/AppText";
import { AudioButton } from "@/components/ui/AudioButton";
import { IconButton } from "@/components/ui/IconButton";
import type { Line } from "@/data/generated";
import { useSavedPhrases } from "@/hooks/useSavedPhrases";
import { addSavedPhrase, removeSavedPhrase } from "@/stores/phrases";
import { GAP } from "@/theme/tokens";

type Props = { line: Line };

/** A sentence that can be played, and saved to the phrasebook. */
export function SummaryLine({ line }: Props) {
  const { text, reading, meaning } = line;
  const savedPhrase = useSavedPhrases().data?.find(({ jp }) => jp === text);
  return (
    <View style={styles.row}>
      <AudioButton audioKey={line.audioKey} label={`Listen to ${text}`} />
      <View style={styles.text}>
        <LookupText text={line} />
        {meaning !== null && (
          <AppText variant="caption" tone="secondary">
            {meaning}
          </AppText>
        )}
      </View>
      <IconButton
        icon={savedPhrase ? "bookmark-check" : "bookmark-outline"}
        label={savedPhrase ? `Remove ${text} from saved phrases` : `Save ${text}`}
        tone="primary"
        onPress={() =>
          void (savedPhrase
            ? removeSavedPhrase(savedPhrase)
            : addSavedPhrase({ jp: text, reading, meaning }))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP, marginRight: -8 },
  text: { flex: 1 },
});
