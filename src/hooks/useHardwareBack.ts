import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Handles Android's back button within a screen. Null leaves it to the navigator. */
export function useHardwareBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
