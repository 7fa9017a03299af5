import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { AppState } from "react-native";

import type { PracticeEventType } from "@/data/generated";
import { recordPractice } from "@/stores/learner";

/** Longer than the longest recording with its feedback; time beyond it counts as idle. */
const MAXIMUM_ACTIVITY_SECONDS = 120;

type Stopwatch = { startTime: number | null; elapsedMilliseconds: number };

function setRunning(stopwatch: Stopwatch, isRunning: boolean): void {
  if (stopwatch.startTime !== null)
    stopwatch.elapsedMilliseconds += Date.now() - stopwatch.startTime;
  stopwatch.startTime = isRunning ? Date.now() : null;
}

/**
 * Returns a function to call after each step, card or turn. It records the time since the previous
 * call, or since mount, during which the app was in the foreground with this screen on top.
 */
export function usePracticeTimer(eventType: PracticeEventType, lessonId?: string): () => void {
  const isFocused = useIsFocused();
  const stopwatch = useRef<Stopwatch>({ startTime: null, elapsedMilliseconds: 0 });

  useEffect(() => {
    setRunning(stopwatch.current, isFocused);
    const subscription = AppState.addEventListener("change", (appState) =>
      setRunning(stopwatch.current, isFocused && appState === "active"),
    );
    return () => subscription.remove();
  }, [isFocused]);

  return useCallback(() => {
    setRunning(stopwatch.current, true);
    const seconds = Math.max(0, stopwatch.current.elapsedMilliseconds / 1000);
    stopwatch.current.elapsedMilliseconds = 0;
    recordPractice(eventType, Math.min(seconds, MAXIMUM_ACTIVITY_SECONDS), lessonId);
  }, [eventType, lessonId]);
}
