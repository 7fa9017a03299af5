import { useEffect } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAttempt, type AttemptState } from "@/hooks/useAttempt";
import { markAttemptRead } from "@/stores/attempts";
import { appendToDraft, discardRecording } from "@/stores/conversationDrafts";
import { useAppTheme } from "@/theme/theme";
import { GAP } from "@/theme/tokens";

type Props = { sessionId: string; attemptId: string };

const ANALYSING_MESSAGE = "Listening closely…";

function getNotice(state: AttemptState): Parameters<typeof Notice>[0] | null {
  switch (state.status) {
    case "analysing":
      return null;
    case "offline":
      return { icon: "cloud-off-outline", tone: "primary", message: state.message };
    case "rate_limited":
      return { icon: "timer-sand", tone: "warning", message: state.message };
    case "failed":
      return { message: state.message };
    case "unreadable":
      return { message: "That recording didn’t come through." };
    case "done":
      return state.attempt.transcript === ""
        ? { icon: "microphone-question", tone: "warning", message: "We didn't hear you" }
        : null;
  }
}

/** Follows a spoken turn until its transcript becomes the draft. */
export function PendingRecording({ sessionId, attemptId }: Props) {
  const { colors } = useAppTheme();
  const state = useAttempt(attemptId);
  const transcript = state.status === "done" ? state.attempt.transcript : "";
  const notice = getNotice(state);
  const isFinal = state.status === "done" || state.status === "unreadable";
  const discard = () => discardRecording(attemptId);
  useAnnouncement(state.status === "analysing" ? ANALYSING_MESSAGE : null);

  useEffect(() => {
    if (transcript === "") return;
    appendToDraft(sessionId, transcript, attemptId);
    markAttemptRead(attemptId);
  }, [sessionId, attemptId, transcript]);

  if (notice === null) {
    return (
      <View style={styles.progress}>
        <ActivityIndicator color={colors.primary} aria-hidden />
        <AppText variant="label" style={styles.label}>
          {ANALYSING_MESSAGE}
        </AppText>
        <Button label="Cancel" variant="text" isCompact onPress={discard} />
      </View>
    );
  }
  return (
    <>
      <Notice {...notice} />
      <View style={styles.actions}>
        <Button
          label={isFinal ? "Try again" : "Discard recording"}
          variant={isFinal ? "filled" : "text"}
          isCompact
          onPress={discard}
        />
        {"retry" in state && (
          <Button label="Retry" icon="refresh" isCompact onPress={state.retry} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", alignItems: "center", gap: GAP, minHeight: 88 },
  label: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 8 },
});
