import { randomUUID } from "expo-crypto";
import { useCallback, useEffect, useRef } from "react";
import { AppState } from "react-native";

import type { PracticeEventType } from "@/data/generated";
import { practiceEventOperation } from "@/data/operations/learner";
import { getTimezone } from "@/services/timezone";
import { queueWrite } from "@/stores/outbox/outbox";

/** Longer than the longest recording with its feedback; time beyond it counts as idle. */
const MAXIMUM_ACTIVITY_SECONDS = 120;

export function recordPractice(
  eventType: PracticeEventType,
  durationSeconds: number,
  lessonId?: string,
) {
  void queueWrite(practiceEventOperation, {
    id: randomUUID(),
    eventType,
    durationSeconds: Math.round(durationSeconds),
    occurredAt: new Date().toISOString(),
    timezone: getTimezone(),
    lessonId,
  });
}

/**
 * Returns a function to call after each step, card or turn. It records the foreground time since
 * the previous call, or since mount.
 */
export function usePracticeTimer(eventType: PracticeEventType, lessonId?: string): () => void {
  const clock = useRef({ startTime: 0, elapsedMilliseconds: 0, isRunning: true });

  useEffect(() => {
    clock.current.startTime = Date.now();
    const subscription = AppState.addEventListener("change", (appState) => {
      const { startTime, elapsedMilliseconds, isRunning } = clock.current;
      clock.current = {
        startTime: Date.now(),
        elapsedMilliseconds: elapsedMilliseconds + (isRunning ? Date.now() - startTime : 0),
        isRunning: appState === "active",
      };
    });
    return () => subscription.remove();
  }, []);

  return useCallback(() => {
    const seconds =
      (clock.current.elapsedMilliseconds + Date.now() - clock.current.startTime) / 1000;
    clock.current = { startTime: Date.now(), elapsedMilliseconds: 0, isRunning: true };
    recordPractice(eventType, Math.max(0, Math.min(seconds, MAXIMUM_ACTIVITY_SECONDS)), lessonId);
  }, [eventType, lessonId]);
}
