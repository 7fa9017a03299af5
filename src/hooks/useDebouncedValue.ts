import { useEffect, useState } from "react";

/** Longer than the gap between keystrokes, and short enough to feel immediate. */
const TYPING_PAUSE_MILLISECONDS = 200;

export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), TYPING_PAUSE_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
