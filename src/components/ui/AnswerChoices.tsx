import { StyleSheet, View } from "react-native";

import { signalAnswer } from "@/services/haptics";
import { getToneColours, useAppTheme } from "@/theme/theme";
import { GAP, RADIUS } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  choices: readonly string[];
  answerIndex: number;
  /** Null until the learner answers; afterwards the right and the chosen answer are marked. */
  selectedIndex: number | null;
  onSelect: (index: number) => void;
};

const RESULTS = {
  correct: { tone: "success", icon: "check-circle", label: "right answer" },
  incorrect: { tone: "error", icon: "close-circle", label: "your answer, not right" },
} as const;

export function AnswerChoices({ choices, answerIndex, selectedIndex, onSelect }: Props) {
  const theme = useAppTheme();
  const isAnswered = selectedIndex !== null;

  function getResult(index: number) {
    if (isAnswered && index === answerIndex) return RESULTS.correct;
    return index === selectedIndex ? RESULTS.incorrect : null;
  }

  function selectChoice(index: number) {
    if (isAnswered) return;
    signalAnswer(index === answerIndex);
    onSelect(index);
  }

  return (
    <View style={styles.choices}>
      {choices.map((choice, index) => {
        const result = getResult(index);
        const { foreground, container } = result
          ? getToneColours(theme, result.tone)
          : { foreground: theme.colors.onSurface, container: theme.colors.surface };
        return (
          <Touchable
            key={index}
            aria-label={result ? `${choice}, ${result.label}` : choice}
            onPress={() => selectChoice(index)}
            style={[styles.choice, { backgroundColor: container }]}
          >
            <AppText variant="heading" style={[styles.text, { color: foreground }]}>
              {choice}
            </AppText>
            {result && <Icon name={result.icon} colour={foreground} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: 10 },
  choice: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: 16,
    paddingVertical: GAP,
    borderRadius: RADIUS,
  },
  text: { flex: 1 },
});
