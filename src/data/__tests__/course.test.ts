import { FREE_UNIT, PAID_UNIT, PROGRESS } from "@dev/api/course";

import { buildCourse, findNextLesson, getResumeIndex, mergeProgress } from "../course";

const [FIRST_LESSON, SECOND_LESSON] = FREE_UNIT.lessons;

function createRecord(lesson, fields = {}) {
  return { ...PROGRESS, lessonId: lesson.id, state: "completed", stepIndex: 6, ...fields };
}

function createCourse({ records = [], pendingWrites = [], hasSubscription = false } = {}) {
  return buildCourse(
    [FREE_UNIT, PAID_UNIT],
    mergeProgress(records, pendingWrites),
    hasSubscription,
  );
}

const listStatuses = (unit) => unit.lessons.map(({ status }) => status);

it("opens only the first lesson of a free unit at the start", () => {
  expect(listStatuses(createCourse()[0])).toEqual(["available", "not_reached"]);
});

it("locks every lesson of a paid unit without a subscription", () => {
  expect(listStatuses(createCourse()[1])).toEqual(["locked", "locked"]);
});

it("opens the first lesson of each unit with a subscription", () => {
  expect(listStatuses(createCourse({ hasSubscription: true })[1])).toEqual([
    "available",
    "not_reached",
  ]);
});

it("opens the next lesson once an unsent write completes the previous one", () => {
  const pendingWrites = [{ lessonId: FIRST_LESSON.id, state: "completed", stepIndex: 6 }];

  expect(listStatuses(createCourse({ pendingWrites })[0])).toEqual(["completed", "available"]);
});

it("keeps a lesson completed during a redo", () => {
  const pendingWrites = [{ lessonId: FIRST_LESSON.id, state: "in_progress", stepIndex: 2 }];

  const [unit] = createCourse({ records: [createRecord(FIRST_LESSON)], pendingWrites });

  expect(listStatuses(unit)).toEqual(["completed", "available"]);
});

it("restarts a finished lesson from its first step", () => {
  const [unit] = createCourse({ records: [createRecord(FIRST_LESSON)] });

  expect(getResumeIndex(unit.lessons[0])).toBe(0);
});

it("starts at the first unit of the learner's level", () => {
  expect(findNextLesson(createCourse(), "elementary").lesson.title).toBe("Getting a table");
});

it("continues the unit that the learner last worked on", () => {
  const course = createCourse({ records: [createRecord(FIRST_LESSON)] });

  expect(findNextLesson(course, "elementary").lesson.title).toBe("Your name");
});

it("moves to the next unit after a unit's last lesson", () => {
  const course = createCourse({
    records: [createRecord(FIRST_LESSON), createRecord(SECOND_LESSON)],
  });

  expect(findNextLesson(course, "beginner").lesson.title).toBe("Getting a table");
});

it("has no next lesson after the last one", () => {
  const records = PAID_UNIT.lessons.map((lesson) => createRecord(lesson));

  expect(
    findNextLesson(createCourse({ records, hasSubscription: true }), "elementary"),
  ).toBeUndefined();
});
