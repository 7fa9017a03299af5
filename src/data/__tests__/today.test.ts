import { applyPendingPractice } from "../today";

/** Fetched on Saturday 9 January 2027, the third day of a streak. */
const RESPONSE = {
  localDate: "2027-01-09",
  streak: 3,
  lastPracticeDate: "2027-01-09",
  secondsToday: 100,
  week: [{ localDate: "2027-01-09", minutes: 1, isPracticeDay: true }],
};

function createEvent(day, eventType = "step") {
  return { eventType, durationSeconds: 90, occurredAt: new Date(2027, 0, day, 8).toISOString() };
}

function computePractice(day, events) {
  return applyPendingPractice(RESPONSE, events, new Date(2027, 0, day, 20));
}

it.each([
  ["is unchanged by more practice on the same day", 9, [createEvent(9)], 3],
  ["stands on the day after the last practice", 10, [], 3],
  ["grows with each offline day", 11, [createEvent(11), createEvent(10), createEvent(10)], 5],
  ["does not grow with a review", 10, [createEvent(10, "review")], 3],
  ["lapses after a missed day", 11, [], 0],
  ["restarts after a missed day", 11, [createEvent(11)], 1],
])("the streak %s", (_, day, events, expected) => {
  expect(computePractice(day, events).streak).toBe(expected);
});

it("adds pending time to the minutes that the server has", () => {
  expect(computePractice(9, [createEvent(9)]).minutes).toBe(3);
});

it("leaves out the minutes of an earlier day", () => {
  expect(computePractice(10, [createEvent(9), createEvent(10)]).minutes).toBe(1);
});

it("starts a new week on Monday while offline", () => {
  expect(computePractice(11, [createEvent(11)]).week.slice(0, 2)).toEqual([
    { localDate: "2027-01-11", isPracticeDay: true },
    { localDate: "2027-01-12", isPracticeDay: false },
  ]);
});
