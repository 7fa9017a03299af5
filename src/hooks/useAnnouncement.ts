import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` when it appears or changes. VoiceOver does not support live regions. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
