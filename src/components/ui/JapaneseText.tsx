import { Pressable, StyleSheet, Text, View } from "react-native";

import type { AnnotatedText, TextSegment, TextWord } from "@/data/generated";
import { usePreferencesStore, type Script } from "@/stores/preferences";
import { useAppTheme } from "@/theme/theme";
import { JAPANESE_FONT, MAXIMUM_FONT_SCALE } from "@/theme/tokens";

import { AppText } from "./AppText";

type Props = {
  text: AnnotatedText;
  size?: number;
  colour?: string;
  isCentred?: boolean;
  /** Overrides the learner's script setting. */
  script?: Script;
  /** Overrides the learner's romaji setting. */
  isRomajiShown?: boolean;
  /** Words that are underlined as mistakes. */
  markedWords?: readonly TextWord[];
  onWordPress?: (word: TextWord) => void;
};

const FURIGANA_RATIO = 0.5;
const MINIMUM_FURIGANA_SIZE = 10;
/** Larger text is already readable, and at 200% one phrase would not fit a line. */
const LARGE_TEXT_SIZE = 28;

/** Groups each word with the punctuation after it, so that a long phrase never wraps before 。 */
function attachPunctuation(words: TextWord[]): TextWord[][] {
  const runs: TextWord[][] = [];
  for (const word of words) {
    const previousRun = runs.at(-1);
    if (word.lemma === null && previousRun) previousRun.push(word);
    else runs.push([word]);
  }
  return runs;
}

/** Draws annotated Japanese in the learner's script, wrapping between phrases. */
export function JapaneseText({ text, size = 18, colour, isCentred, onWordPress, ...props }: Props) {
  const { colors } = useAppTheme();
  const preferences = usePreferencesStore();
  const script = props.script ?? preferences.script;
  const isRomajiShown = props.isRomajiShown ?? preferences.isRomajiShown;
  const color = colour ?? colors.onSurface;
  const furiganaSize = Math.max(MINIMUM_FURIGANA_SIZE, Math.min(size * FURIGANA_RATIO, 15));
  const maxFontSizeMultiplier = size >= LARGE_TEXT_SIZE ? 1.25 : MAXIMUM_FONT_SCALE;
  const baseStyle = [styles.japanese, { color, fontSize: size, lineHeight: size * 1.35 }];
  const markedStyle = [styles.marked, { color: colors.error }];
  const furiganaStyle = [
    styles.japanese,
    { color, fontSize: furiganaSize, lineHeight: furiganaSize * 1.2 },
  ];

  const pressableWords = onWordPress
    ? text.phrases.flatMap(({ words }) => words).filter(({ lemma }) => lemma !== null)
    : [];

  function renderSegment(
    { text: surface, furigana }: TextSegment,
    index: number,
    isMarked: boolean,
  ) {
    return (
      <View key={index} style={styles.segment}>
        {script === "furigana" && furigana !== null && (
          <Text maxFontSizeMultiplier={maxFontSizeMultiplier} style={furiganaStyle}>
            {furigana}
          </Text>
        )}
        <Text
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={[baseStyle, isMarked && markedStyle]}
        >
          {script === "kana" ? (furigana ?? surface) : surface}
        </Text>
      </View>
    );
  }

  function renderWord(word: TextWord, index: number) {
    const isMarked = props.markedWords?.includes(word) ?? false;
    const segments = word.segments.map((segment, segmentIndex) =>
      renderSegment(segment, segmentIndex, isMarked),
    );
    if (!onWordPress || word.lemma === null) {
      return (
        <View key={index} style={styles.word}>
          {segments}
        </View>
      );
    }
    return (
      <Pressable
        key={index}
        role="button"
        accessibilityHint="Opens the dictionary"
        onPress={() => onWordPress(word)}
        style={({ pressed }) => [styles.word, pressed && styles.pressed]}
      >
        {segments}
      </Pressable>
    );
  }

  return (
    <View style={styles.block}>
      <View
        accessible
        role="group"
        aria-label={text.text}
        accessibilityLanguage="ja-JP"
        // A screen reader reads the sentence as one element, and offers its words as actions.
        accessibilityActions={pressableWords.map(({ lemma }, index) => ({
          name: String(index),
          label: `Look up ${lemma}`,
        }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const word = pressableWords[Number(nativeEvent.actionName)];
          if (word) onWordPress?.(word);
        }}
        style={[styles.row, isCentred && styles.centred]}
      >
        {text.phrases.map((phrase, index) => (
          <View key={index} style={[styles.row, styles.phrase, isCentred && styles.centred]}>
            {attachPunctuation(phrase.words).map((words, runIndex) => (
              <View key={runIndex} style={styles.word}>
                {words.map(renderWord)}
              </View>
            ))}
          </View>
        ))}
      </View>
      {isRomajiShown && (
        <AppText
          variant={size >= LARGE_TEXT_SIZE ? "body" : "caption"}
          isCentred={isCentred}
          style={{ color: colour ?? colors.onSurfaceVariant }}
        >
          {text.romaji}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexShrink: 1, gap: 2 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", rowGap: 2 },
  centred: { justifyContent: "center" },
  phrase: { maxWidth: "100%" },
  word: { flexDirection: "row", alignItems: "flex-end", flexShrink: 1, maxWidth: "100%" },
  segment: { alignItems: "center", flexShrink: 1 },
  marked: { textDecorationLine: "underline" },
  pressed: { opacity: 0.5 },
  japanese: { fontFamily: JAPANESE_FONT, includeFontPadding: false },
});
