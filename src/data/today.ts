import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

import type { PracticeEventRequest, PracticeEventType, TodayResponse } from "./generated";

const PRACTICE_DAY_EVENT_TYPES: PracticeEventType[] = ["step", "conversation_turn"];

function formatLocalDate(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

/** The server's streak, continued through `practiceDates` (ascending) and lapsed as of `now`. */
function extendStreak(response: TodayResponse, practiceDates: string[], now: Date): number {
  let { streak } = response;
  let lastDate = response.lastPracticeDate === null ? null : parseISO(response.lastPracticeDate);
  for (const date of practiceDates.map((localDate) => parseISO(localDate))) {
    const gapDays = lastDate ? differenceInCalendarDays(date, lastDate) : Infinity;
    if (gapDays < 1) continue;
    streak = gapDays === 1 ? streak + 1 : 1;
    lastDate = date;
  }
  return lastDate && differenceInCalendarDays(now, lastDate) > 1 ? 0 : streak;
}

/** Adds the practice that is not yet sent to `response`, which offline can be days old. */
export function applyPendingPractice(
  response: TodayResponse,
  pendingEvents: PracticeEventRequest[],
  now: Date,
) {
  const localDate = formatLocalDate(now);
  const events = pendingEvents.map((event) => ({
    ...event,
    localDate: formatLocalDate(parseISO(event.occurredAt)),
  }));
  const pendingDates = events
    .filter(({ eventType }) => PRACTICE_DAY_EVENT_TYPES.includes(eventType))
    .map((event) => event.localDate)
    .sort();
  const sentDates = response.week.filter((day) => day.isPracticeDay).map((day) => day.localDate);
  const practiceDates = new Set([...sentDates, ...pendingDates]);
  const sentSeconds = response.localDate === localDate ? response.secondsToday : 0;
  const seconds = events
    .filter((event) => event.localDate === localDate)
    .reduce((total, { durationSeconds }) => total + durationSeconds, sentSeconds);
  const week = Array.from({ length: 7 }, (_, index) => {
    const date = formatLocalDate(addDays(startOfISOWeek(now), index));
    return { localDate: date, isPracticeDay: practiceDates.has(date) };
  });
  return {
    localDate,
    isPracticeDay: practiceDates.has(localDate),
    minutes: Math.floor(seconds / 60),
    streak: extendStreak(response, pendingDates, now),
    week,
  };
}
