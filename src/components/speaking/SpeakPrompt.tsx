import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { JapaneseText } from "@/components/ui/JapaneseText";
import type { Line } from "@/data/generated";
import { useContentWidth } from "@/hooks/useContentWidth";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { countCodePoints } from "@/utils/text";

import { LineCard } from "./LineCard";
import { ListenButtons } from "./ListenButtons";

export type SpeakTask = {
  /** The sentence to repeat, or the example answer to a cue. */
  example: Line;
  otherAnswers?: Line[];
  /** Present when the learner responds in their own words. */
  cue?: string;
  /** What the other person says first. */
  question?: Line | null;
  tip?: string | null;
  registerLabel?: string;
};

type Props = { task: SpeakTask; isTyped: boolean };

const LONG_TEXT_LENGTH = 16;

function getTextSize({ text }: Line, isShortScreen: boolean): number {
  if (isShortScreen) return 28;
  return countCodePoints(text) > LONG_TEXT_LENGTH ? 32 : 36;
}

export function SpeakPrompt({
  task: { example, cue, question, tip, registerLabel },
  isTyped,
}: Props) {
  const [isRevealed, setIsRevealed] = useState(false);
  const isShortScreen = useIsShortScreen();
  const lineWidth = useContentWidth();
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
          size={getTextSize(example, isShortScreen)}
          lineWidth={lineWidth}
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
