import { Pressable, StyleSheet, Text, useWindowDimensions, View } from "react-native";

import type { AnnotatedText, TextSegment, TextWord } from "@/data/generated";
import { usePreferencesStore, type Script } from "@/stores/preferences";
import { useAppTheme } from "@/theme/theme";
import { JAPANESE_FONT, MAXIMUM_FONT_SCALE } from "@/theme/tokens";

import { AppText } from "./AppText";
import {
  attachPunctuation,
  findOverhangingSegments,
  fitFontSize,
  FURIGANA_RATIO,
  type WordRun,
} from "./japaneseLayout";

type Props = {
  text: AnnotatedText;
  size?: number;
  /** The available width. When given, the text shrinks rather than wrap inside a phrase. */
  lineWidth?: number;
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

const MINIMUM_FURIGANA_SIZE = 10;
const LARGE_TEXT_SIZE = 28;
/** Text this large is already readable, and beyond it few phrases would fit a line. */
const MAXIMUM_SCALED_SIZE = 36;
const LARGE_TEXT_SCALE = 1.25;

/** Draws annotated Japanese in the learner's script, wrapping between phrases. */
export function JapaneseText({ text, lineWidth, colour, isCentred, onWordPress, ...props }: Props) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const preferences = usePreferencesStore();
  const script = props.script ?? preferences.script;
  const isRomajiShown = props.isRomajiShown ?? preferences.isRomajiShown;
  const color = colour ?? colors.onSurface;
  const preferredSize = props.size ?? 18;
  const maxFontSizeMultiplier = Math.min(
    MAXIMUM_FONT_SCALE,
    Math.max(LARGE_TEXT_SCALE, MAXIMUM_SCALED_SIZE / preferredSize),
  );
  const scale = Math.min(fontScale, maxFontSizeMultiplier);
  const size =
    lineWidth === undefined
      ? preferredSize
      : fitFontSize(text, script, preferredSize, lineWidth / scale);
  const furiganaSize = Math.max(MINIMUM_FURIGANA_SIZE, Math.min(size * FURIGANA_RATIO, 15));
  const baseStyle = [styles.japanese, { color, fontSize: size, lineHeight: size * 1.35 }];
  const markedStyle = [styles.marked, { color: colors.error }];
  const furiganaStyle = [
    styles.japanese,
    { color, fontSize: furiganaSize, lineHeight: furiganaSize * 1.2 },
  ];
  // Half a furigana glyph on each side, which closes the gaps round a kanji with a long reading.
  const overhangStyle = { marginHorizontal: (-furiganaSize * scale) / 2 };
  const overhangingSegments = findOverhangingSegments(text);

  const pressableWords = onWordPress
    ? text.phrases.flatMap(({ words }) => words).filter(({ lemma }) => lemma !== null)
    : [];

  function renderSegment(segment: TextSegment, index: number, isMarked: boolean, punctuation = "") {
    const { text: surface, furigana } = segment;
    const label = script === "kana" ? (furigana ?? surface) : surface;
    return (
      <View key={index} style={styles.segment}>
        {script === "furigana" && furigana !== null && (
          <Text
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={[furiganaStyle, overhangingSegments.has(segment) && overhangStyle]}
          >
            {furigana}
          </Text>
        )}
        <Text maxFontSizeMultiplier={maxFontSizeMultiplier} style={baseStyle}>
          {isMarked ? <Text style={markedStyle}>{label}</Text> : label}
          {punctuation}
        </Text>
      </View>
    );
  }

  function renderWord({ word, punctuation }: WordRun, index: number) {
    const isMarked = props.markedWords?.includes(word) ?? false;
    // Punctuation wraps with the kana before it, but would push furigana off centre.
    const inlineIndex = word.segments.at(-1)?.furigana === null ? word.segments.length - 1 : null;
    const segments = word.segments.map((segment, segmentIndex) =>
      renderSegment(
        segment,
        segmentIndex,
        isMarked,
        segmentIndex === inlineIndex ? punctuation : "",
      ),
    );
    if (inlineIndex === null && punctuation !== "")
      segments.push(renderSegment({ text: punctuation, furigana: null }, segments.length, false));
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
            {attachPunctuation(phrase.words).map(renderWord)}
          </View>
        ))}
      </View>
      {isRomajiShown && (
        <AppText
          variant={preferredSize >= LARGE_TEXT_SIZE ? "body" : "caption"}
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
