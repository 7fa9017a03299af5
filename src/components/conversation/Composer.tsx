import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { RecordButton } from "@/components/speaking/RecordButton";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useMicrophonePermission } from "@/hooks/useMicrophonePermission";
import { getServices } from "@/services/services";
import { submitRecording } from "@/stores/attempts";
import { updateDraft, useDraft, usePendingRecordingId } from "@/stores/conversationDrafts";
import { useMicrophoneStore } from "@/stores/microphone";
import { showToast } from "@/stores/toast";

import { PendingRecording } from "./PendingRecording";
import { TextComposer } from "./TextComposer";
import type { TurnSender } from "./useTurnSender";

type Props = {
  sessionId: string;
  sender: TurnSender;
  areHintsShown: boolean;
  onToggleHints: () => void;
};

/** The record button, then the recording's progress, then its transcript; or the text field. */
export function Composer({ sessionId, sender, areHintsShown, onToggleHints }: Props) {
  const draft = useDraft(sessionId);
  const recordingId = usePendingRecordingId(sessionId);
  const isDenied = useMicrophonePermission() === "denied";
  const isShortScreen = useIsShortScreen();
  const isTypingPreferred = useMicrophoneStore((state) => state.isTypingPreferred);
  const [inputMode, setInputMode] = useState<"keyboard" | "microphone" | null>(null);
  const isTyping = inputMode === null ? isTypingPreferred : inputMode === "keyboard";

  function changeText(text: string) {
    // Deleting the whole transcript must not take the keyboard away.
    if (text === "") setInputMode("keyboard");
    updateDraft(sessionId, { text });
  }

  function switchToMicrophone() {
    const { text, attemptId } = draft;
    setInputMode("microphone");
    updateDraft(sessionId, { text: "" });
    if (text !== "" && attemptId === null) {
      const restoreDraft = () => updateDraft(sessionId, { text });
      showToast("Reply cleared", { label: "Undo", onPress: restoreDraft });
    }
  }

  const hintButton = (
    <IconButton
      icon={areHintsShown ? "lightbulb-on" : "lightbulb-on-outline"}
      label={areHintsShown ? "Hide hints" : "Show hints"}
      variant="tonal"
      tone={areHintsShown ? "primary" : "neutral"}
      onPress={onToggleHints}
    />
  );

  if (recordingId !== undefined) {
    return <PendingRecording key={recordingId} sessionId={sessionId} attemptId={recordingId} />;
  }
  if (isDenied || isTyping || draft.text !== "") {
    const microphoneButton = (
      <IconButton
        icon={draft.attemptId === null ? "microphone" : "refresh"}
        label={draft.attemptId === null ? "Speak instead" : "Record again"}
        variant="tonal"
        tone="neutral"
        onPress={switchToMicrophone}
      />
    );
    return (
      <View style={styles.typing}>
        <TextComposer
          value={draft.text}
          isTranscript={draft.attemptId !== null}
          isSendDisabled={sender.unsentTurn !== null || sender.isSending}
          shouldFocus={inputMode === "keyboard"}
          leading={!isDenied && microphoneButton}
          trailing={hintButton}
          onChange={changeText}
          onSend={sender.sendText}
        />
        {isDenied && draft.text === "" && (
          <Button
            label="Microphone off · Open settings"
            icon="microphone-off"
            variant="text"
            isCompact
            onPress={getServices().openSystemSettings}
          />
        )}
      </View>
    );
  }
  return (
    <View style={styles.toolbar}>
      <View style={styles.side}>
        <IconButton
          icon="keyboard-outline"
          label="Type instead"
          variant="tonal"
          tone="neutral"
          onPress={() => setInputMode("keyboard")}
        />
      </View>
      <RecordButton
        size={isShortScreen ? 52 : 68}
        onRecorded={(uri) => submitRecording({ sessionId }, uri)}
      />
      <View style={styles.side}>{hintButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  typing: { gap: 4 },
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginVertical: -6,
  },
  // Level with the record button, which has a label under it.
  side: { paddingHorizontal: 20, paddingBottom: 24 },
});
