import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { JapaneseText } from "@/components/ui/JapaneseText";
import { PitchLine } from "@/components/ui/PitchLine";
import type { ListeningOption } from "@/data/generated";
import { usePlaybackStore } from "@/stores/playback";
import { usePreferencesStore } from "@/stores/preferences";
import { getToneColours, useAppTheme } from "@/theme/theme";
import { GAP } from "@/theme/tokens";

import type { OptionStyle } from "./listeningDrills";

const RESULTS = {
  correct: { tone: "success", icon: "check-circle", label: "right answer" },
  incorrect: { tone: "error", icon: "close-circle", label: "your answer, not right" },
} as const;

type Props = {
  option: ListeningOption;
  optionStyle: OptionStyle;
  /** Once the question is answered, pressing a card plays it. */
  isAnswered: boolean;
  result: keyof typeof RESULTS | null;
  onPress: () => void;
};

/** Two tiles fit a 320-point screen at this width, and one once the text is enlarged. */
const TILE_WIDTH = 130;

export function OptionCard({ option, optionStyle, isAnswered, result, onPress }: Props) {
  const theme = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const isPlaying = usePlaybackStore(
    ({ playback }) => isAnswered && playback?.clip.audioKey === option.line.audioKey,
  );
  const mark = result && RESULTS[result];
  const { foreground, container } = mark
    ? getToneColours(theme, mark.tone)
    : { foreground: theme.colors.onSurface, container: theme.colors.surface };
  const isTile = optionStyle === "kana" || optionStyle === "pitch";
  return (
    <Card
      onPress={onPress}
      style={[
        styles.card,
        isTile ? [styles.tile, { flexBasis: TILE_WIDTH * fontScale }] : styles.row,
        { backgroundColor: container, borderColor: isPlaying ? foreground : container },
      ]}
    >
      <View style={isTile ? styles.tileContent : styles.rowContent}>
        <OptionContent option={option} optionStyle={optionStyle} colour={foreground} />
      </View>
      <View style={styles.icons}>
        {mark && (
          <View role="img" aria-label={mark.label}>
            <Icon name={mark.icon} colour={foreground} />
          </View>
        )}
        {isAnswered && (
          <View role="img" aria-label="Play">
            <Icon name="volume-high" colour={foreground} />
          </View>
        )}
      </View>
    </Card>
  );
}

type ContentProps = Pick<Props, "option" | "optionStyle"> & { colour: string };

function OptionContent({ option: { line, pitch }, optionStyle, colour }: ContentProps) {
  const isRomajiShown = usePreferencesStore((preferences) => preferences.isRomajiShown);
  const isSentence = optionStyle === "sentence";
  if (optionStyle === "figure") {
    return (
      <AppText variant="title" style={{ color: colour }}>
        {line.meaning}
      </AppText>
    );
  }
  return (
    <>
      {optionStyle === "pitch" && (
        <PitchLine
          morae={pitch.map((mora) => (isRomajiShown ? { ...mora, kana: mora.romaji } : mora))}
          colour={colour}
          spacing={Math.min(34, (TILE_WIDTH - 8) / pitch.length)}
        />
      )}
      <JapaneseText
        text={line}
        size={isSentence ? 18 : 23}
        colour={colour}
        isCentred={!isSentence}
        // Kanji would hide the one kana by which the two words differ.
        script={optionStyle === "kana" ? "kana" : undefined}
        isRomajiShown={optionStyle === "pitch" ? false : undefined}
      />
      <AppText
        variant={isSentence ? "caption" : "label"}
        isCentred={!isSentence}
        style={{ color: colour }}
      >
        {line.meaning}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: "center", borderWidth: 2, paddingVertical: 10 },
  tile: { gap: 6, paddingHorizontal: 4, paddingTop: 24 },
  tileContent: { flexGrow: 1, alignItems: "center", justifyContent: "flex-end", gap: 4 },
  row: { flexBasis: "100%", flexDirection: "row", minHeight: 56, gap: GAP },
  rowContent: { flex: 1 },
  icons: { flexDirection: "row", minHeight: 26, alignItems: "center", gap: 8 },
});
