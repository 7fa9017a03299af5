import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { AppText } from "@/components/ui/AppText";
import { AudioButton } from "@/components/ui/AudioButton";
import { JapaneseText } from "@/components/ui/JapaneseText";
import { PitchLine } from "@/components/ui/PitchLine";
import { VoiceNote } from "@/components/ui/VoiceNote";
import { usePreferencesStore } from "@/stores/preferences";
import { GAP } from "@/theme/tokens";
import { romaniseBeats } from "@/utils/beatRomaji";

import { formatMeanings, type DrillItem } from "./drillItems";

type Props = { item: DrillItem; action?: ReactNode };

/** The inner width of a card on a 320-point screen. */
const CONTENT_WIDTH = 244;
const MAXIMUM_PITCH_SPACING = 38;
const WORD_SIZE = 52;

export function Headword(props: Pick<ComponentProps<typeof JapaneseText>, "text" | "script">) {
  return <JapaneseText {...props} size={WORD_SIZE} lineWidth={CONTENT_WIDTH} isCentred />;
}

/** A word with its pitch, meaning, audio and example. */
export function WordDetails({ item, action }: Props) {
  const { line, pitch, example } = item;
  const { script, isRomajiShown } = usePreferencesStore();
  const beatRomaji = romaniseBeats(
    pitch.map(({ kana }) => kana),
    line.romaji,
  );
  return (
    <>
      <View style={styles.word}>
        {/* Unless it is in romaji, the pitch line spells out the reading, as furigana would. */}
        <Headword text={line} script={script === "furigana" && !isRomajiShown ? "kanji" : script} />
        <PitchLine
          morae={
            isRomajiShown
              ? pitch.map((mora, index) => ({ ...mora, kana: beatRomaji[index]! }))
              : pitch
          }
          spacing={Math.min(MAXIMUM_PITCH_SPACING, CONTENT_WIDTH / pitch.length)}
        />
        <AppText variant="title" isCentred>
          {formatMeanings(item)}
        </AppText>
        <View style={styles.actions}>
          <AudioButton audioKey={line.audioKey} label="Listen" isLabelShown />
          {action}
        </View>
        <VoiceNote line={line} isCentred />
      </View>
      {example && (
        <>
          <Divider bold />
          <View style={styles.example}>
            <View style={styles.exampleText}>
              <JapaneseText text={example} size={19} />
              <AppText variant="caption" tone="secondary">
                {example.meaning}
              </AppText>
            </View>
            <AudioButton audioKey={example.audioKey} label="Play the example" variant="plain" />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  word: { flexGrow: 1, justifyContent: "center", gap: GAP, paddingBottom: 4 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 10 },
  example: { flexDirection: "row", alignItems: "center" },
  exampleText: { flex: 1, gap: 2 },
});
