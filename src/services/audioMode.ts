import { setAudioModeAsync, type AudioMode } from "expo-audio";

/** iOS resets each omitted field, so every change passes the whole mode. */
export function applyAudioMode(overrides: Partial<AudioMode> = {}): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
    allowsRecording: false,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    ...overrides,
  });
}
