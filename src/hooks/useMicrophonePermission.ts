import { useEffect } from "react";
import { AppState } from "react-native";

import type { MicrophonePermission } from "@/services/recorder";
import { refreshMicrophonePermission, useMicrophoneStore } from "@/stores/microphone";

/** Checks again on each return to the app, to notice a change in the system settings. */
export function useMicrophonePermission(): MicrophonePermission {
  useEffect(() => {
    void refreshMicrophonePermission();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void refreshMicrophonePermission();
    });
    return () => subscription.remove();
  }, []);
  return useMicrophoneStore((state) => state.permission);
}
