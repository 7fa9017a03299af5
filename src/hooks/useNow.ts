import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

const CLOCK_INTERVAL_MILLISECONDS = 60_000;

/** The time in epoch milliseconds, updated each minute and on return to the foreground. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, CLOCK_INTERVAL_MILLISECONDS);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now;
}
