import { captureScreen } from "../support/capture";
import { signIn } from "../support/learner";
import {
  completeLesson,
  fetchFirstLesson,
  getButton,
  getFeedbackPanel,
  openFirstSpeakStep,
  openNextLesson,
  readScore,
} from "../support/lesson";
import { recordClip } from "../support/microphone";
import { test } from "../support/test";

test("every step of a lesson", async ({ page, learner }) => {
  const capturedNames = new Set();
  await signIn(page, learner.email);
  await openNextLesson(page);
  await completeLesson(page, await fetchFirstLesson(learner), async (step) => {
    const name = `lesson-${step.mode ?? step.type}`;
    if (capturedNames.has(name)) return;
    capturedNames.add(name);
    await captureScreen(page, name);
    if (step.type !== "listen") return;
    await getButton(page, "Show transcript").click();
    await captureScreen(page, "lesson-transcript");
  });
  await page.getByRole("img", { name: /^Lesson score/ }).waitFor();
  await captureScreen(page, "lesson-summary");
  await getButton(page, "Back to Today").click();
  await captureScreen(page, "today-full");
});

test("every state of the feedback panel", async ({ page, context, learner }) => {
  const retry = () => getButton(getFeedbackPanel(page), "Retry").click();
  await signIn(page, learner.email);
  await openFirstSpeakStep(page);
  for (const [name, clip] of [
    ["issue", "ohayo-gozaimasu.flac"],
    ["no-issues", "ohayou-gozaimasu.flac"],
    ["unmatched", "unrelated.flac"],
  ]) {
    await recordClip(page, clip);
    await readScore(page);
    await captureScreen(page, `feedback-${name}`);
    await retry();
  }

  const heldRoute = Promise.withResolvers();
  await page.route("**/attempts", heldRoute.resolve, { times: 1 });
  await recordClip(page, "ohayou-gozaimasu.flac");
  await captureScreen(page, "feedback-analysing");
  await page.route("**/attempts", (route) =>
    route.fulfill({ status: 429, json: { code: "feedback_busy", message: "Busy" } }),
  );
  await (await heldRoute.promise).abort();
  await page.getByText("Feedback busy, try again shortly").waitFor();
  await captureScreen(page, "feedback-rate-limited");
  await page.route("**/attempts", (route) => route.abort());
  await retry();
  await captureScreen(page, "feedback-failed");
  await context.setOffline(true);
  await captureScreen(page, "feedback-offline");
  await getButton(getFeedbackPanel(page), "Continue").click();
  await getButton(page, "Close").click();
  await page.unroute("**/attempts");
  await context.setOffline(false);
  await page.getByText("Your feedback is ready").waitFor();
  await captureScreen(page, "today-feedback-ready");
});
