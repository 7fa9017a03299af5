import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { JapaneseText } from "@/components/ui/JapaneseText";
import type { Line } from "@/data/generated";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { SCREEN_MARGIN } from "@/theme/tokens";
import { countCodePoints } from "@/utils/text";

import { LineCard } from "./LineCard";
import { ListenButtons } from "./ListenButtons";

export type SpeakTask = {
  /** The sentence to repeat, or the example answer to a cue. */
  example: Line;
  /** Present when the learner responds in their own words. */
  cue?: string;
  /** What the other person says first. */
  question?: Line | null;
  tip?: string | null;
  registerLabel?: string;
};

type Props = { task: SpeakTask; isTyped: boolean };

const LONG_TEXT_LENGTH = 16;
const MINIMUM_TEXT_SIZE = 24;

/** The largest size at which the longest phrase fits on one line. A glyph is one em wide. */
function getTextSize({ text, phrases }: Line, lineWidth: number, isShortScreen: boolean): number {
  const phraseLengths = phrases.map(({ words }) =>
    countCodePoints(
      words.flatMap(({ segments }) => segments.map((segment) => segment.text)).join(""),
    ),
  );
  const preferredSize = countCodePoints(text) > LONG_TEXT_LENGTH ? 32 : 36;
  const fittingSize = Math.floor(lineWidth / Math.max(...phraseLengths));
  return Math.max(MINIMUM_TEXT_SIZE, Math.min(isShortScreen ? 28 : preferredSize, fittingSize));
}

export function SpeakPrompt({
  task: { example, cue, question, tip, registerLabel },
  isTyped,
}: Props) {
  const [isRevealed, setIsRevealed] = useState(false);
  const isShortScreen = useIsShortScreen();
  const lineWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  // Typing a sentence that is on the screen would practise nothing.
  const isExampleShown = isRevealed || (cue === undefined && !isTyped);
  const verb = isTyped ? "Type it" : "Say it";
  const overline = [cue === undefined ? verb : "Your turn", registerLabel]
    .filter(Boolean)
    .join(" · ");
  return (
    <View style={[styles.prompt, isShortScreen && styles.dense]}>
      <AppText role="heading" variant="overline" isCentred>
        {overline}
      </AppText>
      {question && <LineCard line={question} />}
      {cue !== undefined && (
        <AppText variant="title" isCentred>
          {cue}
        </AppText>
      )}
      {isExampleShown && (
        <JapaneseText
          text={example}
          size={getTextSize(example, lineWidth, isShortScreen)}
          isCentred
        />
      )}
      {cue === undefined && (
        <AppText variant={isShortScreen ? "heading" : "title"} isCentred>
          {example.meaning}
        </AppText>
      )}
      {(isExampleShown || cue === undefined) && <ListenButtons audioKey={example.audioKey} />}
      {!isExampleShown && (
        <Button
          label="Show me"
          icon="lightbulb-on-outline"
          variant="tonal"
          isCompact
          style={styles.reveal}
          onPress={() => setIsRevealed(true)}
        />
      )}
      {tip && !isTyped && (
        <AppText variant="caption" isCentred>
          {tip}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: "center", gap: 18 },
  dense: { gap: 10 },
  reveal: { alignSelf: "center" },
});
