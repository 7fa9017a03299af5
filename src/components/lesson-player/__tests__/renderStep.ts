import { LESSON, PROGRESS } from "@dev/api/course";
import { defineRoute } from "@dev/api/inMemoryApi";
import { renderApp } from "@dev/testing/renderApp";

export const STEP_INDEXES = { listen: 0, repeat: 1, grammar: 2, respond: 3, quiz: 4, vocab: 5 };

export function renderStep(stepName, { routes = [], prepare = undefined } = {}) {
  const progressRoute = defineRoute("GET", "/progress", () => [
    { ...PROGRESS, stepIndex: STEP_INDEXES[stepName] },
  ]);
  return renderApp({
    route: ["Lesson", { lessonId: LESSON.id }],
    routes: [progressRoute, ...routes],
    prepare,
  });
}
