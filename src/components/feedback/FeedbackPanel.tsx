import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import type { Line } from "@/data/generated";
import { useAttempt, type AttemptState } from "@/hooks/useAttempt";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { markAttemptRead } from "@/stores/attempts";
import { stopPlayback } from "@/stores/playback";
import { GAP } from "@/theme/tokens";
import { isSoundOf } from "@/utils/spelling";

import { FeedbackBody } from "./FeedbackBody";
import { PanelAction } from "./PanelAction";
import { SavePhraseButton } from "./SavePhraseButton";
import { getScoreTone, needsConfirmation } from "./verdict";

type Props = {
  attemptId: string;
  /** The accepted answers. The first is shown until the attempt names the closest. */
  answers?: Line[];
  onConfirmText?: (text: string) => void;
  /** Returns to the prompt. Absent when the feedback is read later, away from its prompt. */
  onRetry?: () => void;
  onContinue: () => void;
  /** Defaults to `onRetry`. */
  onClose?: () => void;
};

/** Offline, only an accepted answer can be judged. Any other may be right too. */
function isAcceptedOffline(state: AttemptState, answers: Line[]): boolean {
  const typedText = state.status === "offline" ? state.typedText : null;
  if (typedText === null) return false;
  return answers.some(
    ({ text, reading }) => isSoundOf(typedText, text) || isSoundOf(typedText, reading),
  );
}

export function FeedbackPanel({
  attemptId,
  answers = [],
  onConfirmText,
  onRetry,
  onContinue,
  onClose,
}: Props) {
  const state = useAttempt(attemptId);
  const isShortScreen = useIsShortScreen();
  const target = (state.status === "done" ? state.attempt.target : null) ?? answers[0];
  const retry = "retry" in state ? state.retry : onRetry;
  const isConfirmed = isAcceptedOffline(state, answers);
  const isFinal = isConfirmed || state.status === "done" || state.status === "unreadable";
  const isPassed = state.status === "done" && getScoreTone(state.attempt.score ?? 0) !== "error";
  const isContinuePrimary =
    isPassed || !retry || state.status === "offline" || state.status === "analysing";
  const isCheckPrimary =
    state.status === "done" && needsConfirmation(state.attempt) && Boolean(onConfirmText);

  useEffect(() => {
    if (isFinal) markAttemptRead(attemptId);
  }, [isFinal, attemptId]);
  useEffect(() => stopPlayback, [attemptId]);

  const footer = (
    <View style={styles.actions}>
      {retry && (
        <PanelAction
          label="Retry"
          icon="refresh"
          variant={isContinuePrimary || isCheckPrimary ? "tonal" : "filled"}
          onPress={retry}
        />
      )}
      {target && <SavePhraseButton key={target.text} line={target} />}
      <Button
        label="Continue"
        variant={isContinuePrimary ? "filled" : "tonal"}
        style={isShortScreen ? styles.restOfRow : styles.fullRow}
        onPress={onContinue}
      />
    </View>
  );

  return (
    <Sheet
      title="Feedback"
      isTitleHidden
      isTall
      footer={footer}
      onClose={onClose ?? onRetry ?? onContinue}
    >
      {/* Only the body is keyed, because iOS cannot present one modal as another closes. */}
      <FeedbackBody
        key={attemptId}
        state={state}
        example={target}
        isConfirmed={isConfirmed}
        onConfirmText={onConfirmText}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: GAP },
  restOfRow: { flexGrow: 1 },
  fullRow: { width: "100%" },
});
