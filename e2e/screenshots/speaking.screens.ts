import { randomUUID } from "node:crypto";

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

test("reaching the daily goal", async ({ page, learner }) => {
  const lesson = await fetchFirstLesson(learner);
  await resumeLesson(learner, lesson, lesson.steps.length - 1);
  const events = Array.from({ length: 5 }, () => ({
    id: randomUUID(),
    eventType: "step",
    durationSeconds: 120,
    occurredAt: new Date().toISOString(),
    timezone: "UTC",
  }));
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
