import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type PermissionResponse,
  type RecordingOptions,
} from "expo-audio";
import { Linking } from "react-native";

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
  openSystemSettings(): Promise<void>;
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

function toPermission({ status }: PermissionResponse): MicrophonePermission {
  return status;
}

export function createRecorder(audioRecorder: AudioRecorder): Recorder {
  return {
    getPermission: async () => toPermission(await getRecordingPermissionsAsync()),
    requestPermission: async () => toPermission(await requestRecordingPermissionsAsync()),
    openSystemSettings: () => Linking.openSettings(),
    async start() {
      await applyAudioMode({ allowsRecording: true });
      await audioRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
      audioRecorder.record();
    },
    getStatus() {
      const { isRecording, durationMillis, metering } = audioRecorder.getStatus();
      return { isRecording, durationMilliseconds: durationMillis, level: metering };
    },
    async stop() {
      try {
        await audioRecorder.stop();
      } finally {
        // While recording is allowed, iOS plays through the earpiece.
        await applyAudioMode();
      }
      if (audioRecorder.uri === null) throw new Error("The recorder stopped without a file URI.");
      return audioRecorder.uri;
    },
  };
}
