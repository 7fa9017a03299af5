import { StyleSheet, View } from "react-native";

import { AudioButton } from "@/components/ui/AudioButton";
import { JapaneseText } from "@/components/ui/JapaneseText";
import { PitchLine } from "@/components/ui/PitchLine";
import { Tag } from "@/components/ui/Tag";
import { VoiceNote } from "@/components/ui/VoiceNote";
import type { DictionaryEntryResponse } from "@/data/generated";
import { useContentWidth } from "@/hooks/useContentWidth";
import { useAppTheme } from "@/theme/theme";
import { GAP, RADIUS } from "@/theme/tokens";

const AUDIO_BUTTON_SIZE = 56;
const MAXIMUM_MORA_SPACING = 38;
/** Below this the kana are too small to read, so a long expression has no pitch line. */
const MINIMUM_MORA_SPACING = 22;

type Props = { entry: DictionaryEntryResponse };

export function EntryHeadword({ entry }: Props) {
  const { line, pitch, isCommon } = entry;
  const { colors } = useAppTheme();
  const contentWidth = useContentWidth();
  const pitchWidth = contentWidth - 2 * GAP;
  const spacing = Math.min(MAXIMUM_MORA_SPACING, pitchWidth / pitch.length);
  return (
    <>
      <View style={styles.row}>
        <View style={styles.word}>
          <JapaneseText
            text={line}
            size={36}
            lineWidth={contentWidth - AUDIO_BUTTON_SIZE - GAP}
            script="furigana"
          />
          <View style={styles.notes}>
            {isCommon && <Tag label="Common" tone="success" />}
            <VoiceNote line={line} />
          </View>
        </View>
        <AudioButton
          audioKey={line.audioKey}
          label={`Play ${entry.word}`}
          size={AUDIO_BUTTON_SIZE}
        />
      </View>
      {pitch.length > 0 && spacing >= MINIMUM_MORA_SPACING && (
        <View style={[styles.pitch, { backgroundColor: colors.background }]}>
          <PitchLine morae={pitch} spacing={spacing} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP },
  word: { flex: 1, alignItems: "flex-start", gap: 6 },
  notes: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  pitch: { borderRadius: RADIUS, paddingTop: 16, paddingBottom: 8 },
});
