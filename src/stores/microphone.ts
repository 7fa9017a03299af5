import { create } from "zustand";

import type { MicrophonePermission } from "@/services/recorder";
import { getServices } from "@/services/services";

type MicrophoneState = {
  permission: MicrophonePermission;
  isRecording: boolean;
  /** Set by "Can't speak now". It lasts until the learner speaks again or restarts the app. */
  isTypingPreferred: boolean;
};

export const useMicrophoneStore = create<MicrophoneState>(() => ({
  permission: "undetermined",
  isRecording: false,
  isTypingPreferred: false,
}));

export async function refreshMicrophonePermission(): Promise<MicrophonePermission> {
  const permission = await getServices().recorder.getPermission();
  useMicrophoneStore.setState({ permission });
  return permission;
}

export async function requestMicrophonePermission(): Promise<MicrophonePermission> {
  const permission = await getServices().recorder.requestPermission();
  useMicrophoneStore.setState({ permission });
  return permission;
}

export function setRecording(isRecording: boolean): void {
  useMicrophoneStore.setState({ isRecording });
}

export function setTypingPreferred(isTypingPreferred: boolean): void {
  useMicrophoneStore.setState({ isTypingPreferred });
}
