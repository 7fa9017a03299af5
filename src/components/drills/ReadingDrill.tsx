import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { LookupText } from "@/components/dictionary/LookupText";
import { AnswerChoices } from "@/components/ui/AnswerChoices";
import { AppText } from "@/components/ui/AppText";
import { AudioButton } from "@/components/ui/AudioButton";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

import { DrillFrame } from "./DrillFrame";
import type { DrillProps } from "./drillItems";
import { DRILL_MODES } from "./drillModes";
import { buildReadingQuestions, type ReadingQuestion } from "./readingQuestions";
import { useDrillTimer } from "./useDrillTimer";

export function ReadingDrill({ source, onFinish }: DrillProps) {
  const [questions] = useState(() => buildReadingQuestions(source));
  const [index, setIndex] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [missedQuestions, setMissedQuestions] = useState<ReadingQuestion[]>([]);
  const noteAnswer = useDrillTimer(source);
  const isShortScreen = useIsShortScreen();
  const question = questions[index]!;
  const isAnswered = selectedIndex !== null;
  const isLast = index + 1 === questions.length;
  // A passage's translation would give away the questions that follow.
  const isTranslated = isAnswered && isLast && question.item === null;

  function selectChoice(choiceIndex: number) {
    noteAnswer();
    setSelectedIndex(choiceIndex);
    if (choiceIndex !== question.answerIndex) setMissedQuestions([...missedQuestions, question]);
  }

  function advanceQuestion() {
    if (isLast) {
      return onFinish({
        correctCount: questions.length - missedQuestions.length,
        totalCount: questions.length,
        missedItems: missedQuestions.flatMap(({ item }) => item ?? []),
      });
    }
    setIndex(index + 1);
    setSelectedIndex(null);
  }

  return (
    <DrillFrame
      title={DRILL_MODES.reading.title}
      index={index}
      count={questions.length}
      // On a short screen, a disabled button would hide the question.
      footer={
        (isAnswered || !isShortScreen) && (
          <Button label="Continue" isDisabled={!isAnswered} onPress={advanceQuestion} />
        )
      }
    >
      <Card>
        <AppText variant="overline" tone="primary">
          {question.title}
        </AppText>
        {question.lines.map((line, lineIndex) => (
          <View key={lineIndex} style={styles.line}>
            <View style={styles.text}>
              <LookupText text={line} size={question.item ? 24 : 19} />
              {isTranslated && (
                <AppText variant="caption" tone="secondary">
                  {line.meaning}
                </AppText>
              )}
            </View>
            <AudioButton audioKey={line.audioKey} label={`Play ${line.text}`} variant="plain" />
          </View>
        ))}
      </Card>
      <AppText role="heading" variant="title">
        {question.question}
      </AppText>
      <AnswerChoices
        choices={question.choices}
        answerIndex={question.answerIndex}
        selectedIndex={selectedIndex}
        onSelect={selectChoice}
      />
    </DrillFrame>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});
