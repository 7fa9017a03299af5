import { useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { FeedbackPanel } from "@/components/feedback/FeedbackPanel";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { useAutoplay } from "@/hooks/useAutoplay";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useMicrophonePermission } from "@/hooks/useMicrophonePermission";
import { getServices } from "@/services/services";
import { submitRecording, submitTypedAnswer, type AttemptPrompt } from "@/stores/attempts";
import { setTypingPreferred, useMicrophoneStore } from "@/stores/microphone";

import { RecordButton } from "./RecordButton";
import { SpeakPrompt, type SpeakTask } from "./SpeakPrompt";
import { TypedAnswerForm } from "./TypedAnswerForm";

type Props = {
  header: ReactNode;
  task: SpeakTask;
  prompt: AttemptPrompt;
  onContinue: () => void;
};

/** One thing to say: the prompt, the record button or the typed fallback, and the feedback panel. */
export function SpeakView({ header, task, prompt, onContinue }: Props) {
  const isDenied = useMicrophonePermission() === "denied";
  const isTyped = useMicrophoneStore((state) => state.isTypingPreferred) || isDenied;
  const isShortScreen = useIsShortScreen();
  const [draft, setDraft] = useState("");
  const [attemptId, setAttemptId] = useState<string | null>(null);
  const openingLine = task.cue === undefined ? task.example : task.question;
  useAutoplay(openingLine && !isTyped ? [openingLine.audioKey] : []);

  async function checkText(text: string) {
    Keyboard.dismiss();
    setAttemptId(await submitTypedAnswer(prompt, text));
  }

  const spokenFooter = (
    <View>
      <RecordButton
        size={isShortScreen ? 68 : 104}
        onRecorded={async (uri) => setAttemptId(await submitRecording(prompt, uri))}
      />
      <Button
        label="Can’t speak now"
        variant="text"
        isCompact
        style={styles.link}
        onPress={() => setTypingPreferred(true)}
      />
    </View>
  );

  const typedFooter = (
    <>
      <TypedAnswerForm value={draft} onChange={setDraft} onSubmit={checkText} />
      {isDenied ? (
        <Button
          label="Open settings"
          icon="microphone-off"
          variant="text"
          isCompact
          onPress={getServices().openSystemSettings}
        />
      ) : (
        <Button
          label="Speak instead"
          icon="microphone"
          variant="text"
          isCompact
          onPress={() => setTypingPreferred(false)}
        />
      )}
    </>
  );

  return (
    <Screen
      header={header}
      footer={isTyped ? typedFooter : spokenFooter}
      contentStyle={styles.content}
    >
      <SpeakPrompt task={task} isTyped={isTyped} />
      {isDenied && (
        <AppText variant="caption" isCentred>
          The microphone is off for Hanaseba. Type your answer, or turn it on in settings.
        </AppText>
      )}
      {attemptId !== null && (
        <FeedbackPanel
          attemptId={attemptId}
          answers={[task.example, ...(task.otherAnswers ?? [])]}
          onConfirmText={checkText}
          onRetry={() => setAttemptId(null)}
          onContinue={onContinue}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  link: { alignSelf: "center" },
});
