import { screen } from "@testing-library/react-native";

import { FREE_UNIT, PROGRESS } from "@dev/api/course";
import { defineRoute } from "@dev/api/inMemoryApi";
import { pressButton } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

import { STEP_INDEXES } from "./renderStep";

async function finishFirstLesson(otherRecords = []) {
  let record = { ...PROGRESS, stepIndex: STEP_INDEXES.vocab };
  const routes = [
    defineRoute("GET", "/progress", () => [record, ...otherRecords]),
    defineRoute("PUT", "/progress", ({ body }) => (record = { ...record, state: body.state })),
  ];
  await renderApp({ route: ["Lesson", { lessonId: PROGRESS.lessonId }], routes });
  await pressButton("Continue");
}

it("counts the finished lessons of the unit", async () => {
  await finishFirstLesson();

  expect(await screen.findByText("Meeting people · 1 of 2 done")).toBeOnTheScreen();
});

it("announces a finished unit", async () => {
  await finishFirstLesson([{ ...PROGRESS, lessonId: FREE_UNIT.lessons[1].id, state: "completed" }]);

  expect(await screen.findByText("Meeting people · Unit finished!")).toBeOnTheScreen();
});
