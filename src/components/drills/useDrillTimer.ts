import { useCallback, useEffect, useRef } from "react";

import { usePracticeTimer } from "@/hooks/usePracticeTimer";

import type { DrillSource } from "./drillItems";

/** An event between every two grades would stop the outbox from sending them in batches. */
const RECORD_INTERVAL_MILLISECONDS = 60_000;

/** Returns a function to call after each answer. Time is recorded each minute and on unmount. */
export function useDrillTimer({ lesson }: DrillSource): () => void {
  const recordTime = usePracticeTimer(lesson ? "drill" : "review", lesson?.id);
  const state = useRef({ recordedAt: 0, hasUnrecordedAnswer: false });

  useEffect(() => {
    state.current.recordedAt = Date.now();
    return () => {
      if (state.current.hasUnrecordedAnswer) recordTime();
    };
  }, [recordTime]);

  return useCallback(() => {
    state.current.hasUnrecordedAnswer = true;
    if (Date.now() - state.current.recordedAt < RECORD_INTERVAL_MILLISECONDS) return;
    recordTime();
    state.current = { recordedAt: Date.now(), hasUnrecordedAnswer: false };
  }, [recordTime]);
}
