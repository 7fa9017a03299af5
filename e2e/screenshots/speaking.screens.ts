import { randomUUID } from "node:crypto";

import { subDays } from "date-fns/subDays";

import { captureScreen } from "../support/capture";
import { signIn } from "../support/learner";
import {
  fetchFirstLesson,
  getButton,
  getFeedbackPanel,
  openFirstSpeakStep,
  openNextLesson,
} from "../support/lesson";
import { recordClip } from "../support/microphone";
import { test } from "../support/test";

async function resumeLesson(learner, lesson, stepIndex: number) {
  const progress = { lessonId: lesson.id, state: "in_progress", stepIndex };
  await learner.callApi("PUT", "/progress", { ...progress, updatedAt: new Date().toISOString() });
}

function createStepEvent(time: Date) {
  return {
    id: randomUUID(),
    eventType: "step",
    durationSeconds: 120,
    occurredAt: time.toISOString(),
    timezone: "UTC",
  };
}

test("a speak step while recording, and after silence or noise", async ({ page, learner }) => {
  // The real result would arrive on the socket, and replace the one substituted below.
  await page.routeWebSocket(/\/events\b/, () => {});
  await signIn(page, learner.email);
  await openFirstSpeakStep(page);
  await recordClip(page, null, 1500);
  await page.getByText("We didn't hear you").waitFor();
  await captureScreen(page, "speak-silent");

  // The phone rejects silence itself, so the server's verdict on noise is substituted.
  await page.route(/\/attempts(\/[^/]+)?$/, async (route) => {
    const attempt = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...attempt, status: "done", outcome: "no_speech", score: null },
    });
  });
  await recordClip(page, "hai.flac");
  await getFeedbackPanel(page).getByText("We didn't hear you").waitFor();
  await captureScreen(page, "feedback-no-speech");
  await getButton(getFeedbackPanel(page), "Retry").click();

  await getButton(page, "Hold to speak").hover();
  await page.mouse.down();
  await page.getByText("Release to").waitFor();
  await captureScreen(page, "speak-recording");
});

test("confirming the transcript of an unexpected answer", async ({ page, learner }) => {
  const lesson = await fetchFirstLesson(learner);
  await resumeLesson(
    learner,
    lesson,
    lesson.steps.findIndex(({ mode }) => mode === "respond"),
  );
  await signIn(page, learner.email);
  await openNextLesson(page);
  await recordClip(page, "eiga-ga-suki-desu.flac");
  await page.getByText("Is this what you said?").waitFor();
  await captureScreen(page, "feedback-confirm-transcript");
});

test("a missed quiz question, and the player's options", async ({ page, learner }) => {
  const lesson = await fetchFirstLesson(learner);
  const stepIndex = lesson.steps.findIndex(({ type }) => type === "quiz");
  const { choices, answerIndex } = lesson.steps[stepIndex];
  await resumeLesson(learner, lesson, stepIndex);
  await signIn(page, learner.email);
  await openNextLesson(page);
  await getButton(page, choices[(answerIndex + 1) % choices.length]).click();
  await captureScreen(page, "lesson-quiz-missed");
  await getButton(page, "Text and audio").click();
  await captureScreen(page, "lesson-options");
});

test("finishing a unit on the seventh day of a streak", async ({ page, learner }) => {
  const [{ lessons }] = await learner.callApi("GET", "/catalogue/units");
  for (const { id, stepCount } of lessons.slice(0, -1)) {
    const progress = { lessonId: id, state: "completed", stepIndex: stepCount };
    await learner.callApi("PUT", "/progress", progress);
  }
  await resumeLesson(learner, lessons.at(-1), lessons.at(-1).stepCount - 1);
  const events = [1, 2, 3, 4, 5, 6].map((dayCount) =>
    createStepEvent(subDays(new Date(), dayCount)),
  );
  await learner.callApi("POST", "/practice-events", { events });
  await signIn(page, learner.email);
  await openNextLesson(page);
  await getButton(page, "Continue").click();
  await page.getByText("7-day streak").waitFor();
  await captureScreen(page, "lesson-summary-unit");
});

test("reaching the daily goal", async ({ page, learner }) => {
  const lesson = await fetchFirstLesson(learner);
  await resumeLesson(learner, lesson, lesson.steps.length - 1);
  const events = Array.from({ length: 5 }, () => createStepEvent(new Date()));
  await learner.callApi("POST", "/practice-events", { events });
  await signIn(page, learner.email);
  await openNextLesson(page);
  await getButton(page, "Continue").click();
  await captureScreen(page, "lesson-summary-goal");
  await getButton(page, "Back to Today").click();
  await captureScreen(page, "today-goal");
});

test.describe("with the microphone denied", () => {
  test.use({ permissions: [] });

  test("a speak step, and its typed answer offline", async ({ page, context, learner }) => {
    await signIn(page, learner.email);
    await openFirstSpeakStep(page);
    await getButton(page, "Open settings").waitFor();
    await captureScreen(page, "speak-denied");
    await context.setOffline(true);
    await page.getByLabel("Your answer").fill("ohayō gozaimasu");
    await getButton(page, "Check").click();
    await page.getByText("That’s it").waitFor();
    await captureScreen(page, "feedback-typed-offline");
  });
});
