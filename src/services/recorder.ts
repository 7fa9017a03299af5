import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from "expo-audio";
import { Platform } from "react-native";

import { applyAudioMode } from "./audioMode";

export type MicrophonePermission = "granted" | "denied" | "undetermined";

export type RecorderStatus = {
  isRecording: boolean;
  durationMilliseconds: number;
  /** In dBFS: the average on iOS and the peak on Android. */
  level: number | undefined;
};

export type Recorder = {
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  start(): Promise<void>;
  getStatus(): RecorderStatus;
  /** Resolves to the URI of the recorded file. */
  stop(): Promise<string>;
};

/** AAC on both platforms. Mono at 64 kbit/s keeps the longest recording under 500 kB. */
export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export function createRecorder(audioRecorder: AudioRecorder): Recorder {
  let isRequestRefused = false;

  async function stopRecorder(): Promise<void> {
    try {
      await audioRecorder.stop();
    } finally {
      // While recording is allowed, iOS plays to a Bluetooth headset in call quality.
      await applyAudioMode();
    }
  }

  return {
    async getPermission() {
      const { status, canAskAgain } = await getRecordingPermissionsAsync();
      // Android also reports "denied" once an "Only this time" grant has lapsed.
      const canPrompt = Platform.OS === "android" && canAskAgain && !isRequestRefused;
      return status === "denied" && canPrompt ? "undetermined" : status;
    },
    async requestPermission() {
      const { status } = await requestRecordingPermissionsAsync();
      isRequestRefused = status === "denied";
      return status;
    },
    async start() {
      await applyAudioMode({ allowsRecording: true });
      try {
        await audioRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
        audioRecorder.record();
      } catch (error) {
        // If a call holds the microphone, Android stays prepared and refuses every later prepare.
        await stopRecorder();
        throw error;
      }
    },
    getStatus() {
      const { isRecording, durationMillis, metering } = audioRecorder.getStatus();
      return { isRecording, durationMilliseconds: durationMillis, level: metering };
    },
    async stop() {
      await stopRecorder();
      if (!audioRecorder.uri) throw new Error("The recorder stopped without a file URI.");
      return audioRecorder.uri;
    },
  };
}
