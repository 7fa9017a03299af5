import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { RadioCards } from "@/components/ui/RadioCards";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { StepIndicator } from "@/components/ui/StepIndicator";
import type { Level, ProfileRequest, RegisterPreference } from "@/data/generated";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { getServices } from "@/services/services";
import { updateProfile } from "@/stores/learner";
import { signOut } from "@/stores/session";
import { showToast } from "@/stores/toast";
import { ColourScope } from "@/theme/ColourScope";

import { NameField, validateName } from "./NameField";
import {
  DEFAULT_REMINDER_TIME,
  GOAL_OPTIONS,
  LEVEL_OPTIONS,
  REGISTER_OPTIONS,
} from "./profileOptions";
import { QuestionCover } from "./QuestionCover";
import { ReminderTimeRow } from "./ReminderTimeRow";

const QUESTIONS = [
  {
    title: "How’s your Japanese?",
    detail: "This picks where you start. You can change it later.",
    colour: "indigo",
    word: { kanji: "話す", kana: "はなす", pitch: "LHL", caption: "hanasu · to speak" },
  },
  {
    title: "How long each day?",
    detail: "A little every day beats a lot once a week.",
    colour: "green",
    word: { kanji: "時間", kana: "じかん", pitch: "LHH", caption: "jikan · time" },
  },
  {
    title: "Who will you talk to?",
    detail: "Lessons teach both. This sets how free chat begins.",
    colour: "orange",
    word: { kanji: "友達", kana: "ともだち", pitch: "LHHH", caption: "tomodachi · friend" },
  },
  {
    title: "Make it a habit",
    detail: "One quiet reminder a day, and nothing else.",
    colour: "plum",
    word: { kanji: "毎日", kana: "まいにち", pitch: "HLLL", caption: "mainichi · every day" },
  },
] as const;

export function OnboardingScreen() {
  const { reminders } = getServices();
  const isShortScreen = useIsShortScreen();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [level, setLevel] = useState<Level>("beginner");
  const [dailyGoalMin, setDailyGoalMin] = useState<ProfileRequest["dailyGoalMin"]>(10);
  const [register, setRegister] = useState<RegisterPreference>("mixed");
  const [name, setName] = useState("");
  const [time, setTime] = useState(DEFAULT_REMINDER_TIME);
  const question = QUESTIONS[questionIndex]!;
  const goBack = questionIndex > 0 ? () => setQuestionIndex(questionIndex - 1) : null;
  useHardwareBack(goBack);

  function saveAnswers(reminderTime: string | null) {
    if (validateName(name)) return;
    void updateProfile({
      displayName: name.trim() || null,
      level,
      dailyGoalMin,
      register,
      reminderTime,
    });
  }

  async function saveWithReminder() {
    if (validateName(name)) return;
    const isGranted = await reminders.requestPermission();
    if (!isGranted)
      showToast("Notifications are off, so there’s no reminder. You can add one in Settings.");
    saveAnswers(isGranted ? time : null);
  }

  const footer =
    questionIndex < QUESTIONS.length - 1 ? (
      <Button label="Continue" onPress={() => setQuestionIndex(questionIndex + 1)} />
    ) : (
      <>
        <Button label="Remind me and start" onPress={() => void saveWithReminder()} />
        <Button
          label="Start without a reminder"
          variant="text"
          isCompact
          onPress={() => saveAnswers(null)}
        />
      </>
    );

  return (
    <Screen
      header={
        <StackHeader onExit={goBack ?? (() => void signOut())}>
          <StepIndicator stepIndex={questionIndex} stepCount={QUESTIONS.length} />
        </StackHeader>
      }
      footer={footer}
    >
      {!isShortScreen && (
        <ColourScope unitColour={question.colour}>
          <QuestionCover word={question.word} />
        </ColourScope>
      )}
      <View style={!isShortScreen && styles.spaciousQuestion}>
        <AppText role="heading" variant={isShortScreen ? "title" : "display"}>
          {question.title}
        </AppText>
        <AppText tone="secondary">{question.detail}</AppText>
      </View>
      {questionIndex === 0 && (
        <RadioCards label="Level" options={LEVEL_OPTIONS} value={level} onChange={setLevel} />
      )}
      {questionIndex === 1 && (
        <RadioCards
          label="Daily goal"
          options={GOAL_OPTIONS}
          value={dailyGoalMin}
          onChange={setDailyGoalMin}
        />
      )}
      {questionIndex === 2 && (
        <RadioCards
          label="Speaking style"
          options={REGISTER_OPTIONS}
          value={register}
          onChange={setRegister}
        />
      )}
      {questionIndex === 3 && (
        <>
          <ListGroup>
            <ReminderTimeRow time={time} onChange={setTime} />
          </ListGroup>
          <NameField value={name} onChangeText={setName} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaciousQuestion: { gap: 4, paddingVertical: 8 },
});
