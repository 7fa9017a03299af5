import { addHours } from "date-fns/addHours";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";

import type { CardSchedule, GradeRequest } from "@/data/generated";

import { formatCount } from "./text";

type DueState = Pick<CardSchedule, "dueAt" | "reps">;

const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

/** A new card is due even if the phone's clock is behind the server's. */
export function isCardDue({ dueAt, reps }: DueState, now: number): boolean {
  return reps === 0 || Date.parse(dueAt) <= now;
}

/**
 * Shows an unsent grade on its card. Only the server knows the intervals that follow it, so the
 * card is not offered again until the grade has synced.
 */
export function applyPendingGrade<Card extends CardSchedule>(
  card: Card,
  grade: GradeRequest,
): Card {
  const dueAt = addHours(grade.gradedAt, card.nextIntervals[grade.grade] * 24).toISOString();
  return { ...card, dueAt, reps: card.reps + 1 };
}

/** Formats "1 day", "3 months" or "1.5 years". */
export function formatInterval(days: number): string {
  if (days < 2 * DAYS_PER_MONTH) return formatCount(days, "day");
  if (days < DAYS_PER_YEAR) return formatCount(Math.round(days / DAYS_PER_MONTH), "month");
  return formatCount(Number((days / DAYS_PER_YEAR).toFixed(1)), "year");
}

/** Formats a future time to follow "due": "at 18:30", "tomorrow" or "in 4 days". */
export function formatDueTime(dueAt: string, now: number): string {
  const days = differenceInCalendarDays(dueAt, now);
  if (days === 0) return `at ${format(dueAt, "HH:mm")}`;
  return days === 1 ? "tomorrow" : `in ${formatInterval(days)}`;
}

/** Describes the first day on which any of `cards` comes due. */
export function describeNextReview(cards: readonly DueState[], now: number): string {
  const dueTimes = cards.map(({ dueAt }) => Date.parse(dueAt)).filter((time) => time > now);
  if (dueTimes.length === 0) return "Nothing else is due this week.";
  const firstTime = Math.min(...dueTimes);
  const count = dueTimes.filter((time) => differenceInCalendarDays(time, firstTime) === 0).length;
  const subject = count === 1 ? "word is" : `${count} words are`;
  const isToday = differenceInCalendarDays(firstTime, now) === 0;
  const time = isToday ? "later today" : formatDueTime(new Date(firstTime).toISOString(), now);
  return `Your next ${subject} due ${time}.`;
}
