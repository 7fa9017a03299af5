import { useCallback, useEffect, useRef, useState } from "react";
import { AppState } from "react-native";

import { signalRecordingChange } from "@/services/haptics";
import type { RecorderStatus } from "@/services/recorder";
import { captureRecording } from "@/services/recording";
import { getServices } from "@/services/services";
import {
  refreshMicrophonePermission,
  requestMicrophonePermission,
  setRecording,
} from "@/stores/microphone";
import { stopPlayback } from "@/stores/playback";

export type Meter = {
  durationMilliseconds: number;
  /** In dBFS, oldest first. */ levels: number[];
};

const MESSAGES = {
  too_short: "Too short, hold to speak",
  silent: "We didn't hear you. Try again, a little closer.",
  interrupted: "The recording was interrupted. Try again.",
  permission_granted: "All set. Hold the button and speak.",
  permission_denied: "The microphone is off for Hanaseba.",
  failed: "The recording couldn’t be made. Try again.",
};
const LEVEL_HISTORY_LENGTH = 32;
const DISCARDED_PATH = "discarded-recording";

async function deleteRecording(uri: string): Promise<void> {
  const { cache } = getServices();
  await cache.importFile(uri, DISCARDED_PATH);
  await cache.removeFile(DISCARDED_PATH);
}

/** Applies the recording rules, and calls `onRecorded` only with a recording worth sending. */
export function useRecording(onRecorded: (uri: string) => unknown) {
  const [meter, setMeter] = useState<Meter | null>(null);
  const [message, setMessage] = useState<string | null>(null);
  // Non-null from the press until the recorder has stopped: Android throws on a second prepare.
  const session = useRef<{ controller: AbortController; isCancelled: boolean } | null>(null);

  const stopRecording = useCallback(() => session.current?.controller.abort(), []);

  useEffect(() => {
    function cancelRecording() {
      if (session.current) session.current.isCancelled = true;
      stopRecording();
    }
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") cancelRecording();
    });
    return () => {
      subscription.remove();
      cancelRecording();
    };
  }, [stopRecording]);

  function updateMeter({ durationMilliseconds, level = -Infinity }: RecorderStatus) {
    setMeter((previous) => ({
      durationMilliseconds,
      levels: [...(previous?.levels ?? []), level].slice(-LEVEL_HISTORY_LENGTH),
    }));
  }

  async function runRecording(currentSession: NonNullable<typeof session.current>) {
    // The press that opens the prompt never records: the finger leaves the button to answer it.
    if ((await refreshMicrophonePermission()) !== "granted") {
      return (await requestMicrophonePermission()) === "granted"
        ? "permission_granted"
        : "permission_denied";
    }
    stopPlayback();
    setRecording(true);
    signalRecordingChange();
    const result = await captureRecording(
      getServices().recorder,
      currentSession.controller.signal,
      updateMeter,
    ).finally(() => setRecording(false));
    signalRecordingChange();
    if (result.outcome === "recorded" && !currentSession.isCancelled) {
      await onRecorded(result.uri);
      return null;
    }
    if (result.uri !== null) await deleteRecording(result.uri);
    return result.outcome === "recorded" || currentSession.isCancelled
      ? "interrupted"
      : result.outcome;
  }

  async function startRecording() {
    if (session.current) return;
    session.current = { controller: new AbortController(), isCancelled: false };
    setMessage(null);
    const outcome = await runRecording(session.current).catch(() => "failed" as const);
    session.current = null;
    setMeter(null);
    setMessage(outcome && MESSAGES[outcome]);
  }

  return { meter, message, startRecording, stopRecording };
}
