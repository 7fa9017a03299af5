import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { LineCard } from "@/components/speaking/LineCard";
import { ListenButtons } from "@/components/speaking/ListenButtons";
import { AnswerChoices } from "@/components/ui/AnswerChoices";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { JapaneseText } from "@/components/ui/JapaneseText";
import { Screen } from "@/components/ui/Screen";
import type { QuizStep } from "@/data/generated";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAutoplay } from "@/hooks/useAutoplay";
import { useContentWidth } from "@/hooks/useContentWidth";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

import type { StepProps } from "./stepProps";

type Props = StepProps<QuizStep> & { onAnswer: (choiceIndex: number) => void };

export function QuizStepView({ step, header, onAnswer, onContinue }: Props) {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [isTextShown, setIsTextShown] = useState(false);
  const lineWidth = useContentWidth();
  const isShortScreen = useIsShortScreen();
  const isAnswered = selectedIndex !== null;
  const verdict = selectedIndex === step.answerIndex ? "That’s right" : "Not quite";
  useAutoplay([step.audio.audioKey]);
  useAnnouncement(isAnswered ? verdict : null);

  function selectChoice(choiceIndex: number) {
    setSelectedIndex(choiceIndex);
    onAnswer(choiceIndex);
  }

  const explanation = isAnswered && (
    <>
      <LineCard line={step.audio} />
      {step.explanation !== null && <AppText isCentred>{step.explanation}</AppText>}
    </>
  );

  return (
    <Screen
      header={header}
      // On a short screen, a disabled button would hide the last choice.
      footer={
        (isAnswered || !isShortScreen) && (
          <Button label="Continue" isDisabled={!isAnswered} onPress={onContinue} />
        )
      }
    >
      <View style={styles.question}>
        <AppText role="heading" variant="overline" isCentred>
          {isAnswered ? verdict : "Listening quiz"}
        </AppText>
        <AppText variant="title" isCentred>
          {step.text}
        </AppText>
        {!isAnswered && <ListenButtons audioKey={step.audio.audioKey} />}
        {!isAnswered &&
          (isTextShown ? (
            <JapaneseText text={step.audio} size={24} lineWidth={lineWidth} isCentred />
          ) : (
            <Button
              label="Can’t listen now"
              variant="text"
              isCompact
              style={styles.link}
              onPress={() => setIsTextShown(true)}
            />
          ))}
        {!isShortScreen && explanation}
      </View>
      <AnswerChoices
        choices={step.choices}
        answerIndex={step.answerIndex}
        selectedIndex={selectedIndex}
        onSelect={selectChoice}
      />
      {/* Above the choices, it would push the marked ones off a short screen. */}
      {isShortScreen && explanation}
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, justifyContent: "center", gap: 16 },
  link: { alignSelf: "center" },
});
