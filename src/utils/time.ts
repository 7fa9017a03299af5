import { format } from "date-fns/format";
import { parse } from "date-fns/parse";

/** The format of a time of day in the API. */
const TIME_FORMAT = "HH:mm";

export function convertTimeToDate(time: string): Date {
  return parse(time, TIME_FORMAT, new Date());
}

export function formatTime(date: Date): string {
  return format(date, TIME_FORMAT);
}

export function parseTime(time: string): { hour: number; minute: number } {
  const [hour = 0, minute = 0] = time.split(":").map(Number);
  return { hour, minute };
}

/** Formats a duration as "m:ss". */
export function formatDuration(milliseconds: number): string {
  const seconds = Math.floor(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** Resolves after `milliseconds`, or at once when `signal` aborts. */
export function sleep(milliseconds: number, signal?: AbortSignal): Promise<void> {
  if (signal?.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(endSleep, milliseconds);
    signal?.addEventListener("abort", endSleep);

    function endSleep() {
      clearTimeout(timer);
      signal?.removeEventListener("abort", endSleep);
      resolve();
    }
  });
}
