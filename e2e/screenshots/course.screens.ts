import { captureScreen } from "../support/capture";
import { API_URL } from "../support/environment";
import { signIn } from "../support/learner";
import { getButton } from "../support/lesson";
import { test } from "../support/test";

async function saveProgress(learner, lesson, state, stepIndex) {
  const updatedAt = new Date().toISOString();
  await learner.callApi("PUT", "/progress", { lessonId: lesson.id, state, stepIndex, updatedAt });
}

test("the course, a unit, downloads and hands-free listening", async ({
  page,
  context,
  learner,
}) => {
  const [{ lessons }] = await learner.callApi("GET", "/catalogue/units");
  await saveProgress(learner, lessons[0], "completed", lessons[0].stepCount);
  await saveProgress(learner, lessons[1], "in_progress", 4);
  await signIn(page, learner.email);
  await page.getByRole("tab", { name: "Course" }).click();
  await captureScreen(page, "course");
  await getButton(page, /^Eating out/).click();
  await captureScreen(page, "unit-locked");
  await getButton(page, "Back").click();

  await getButton(page, /^Meeting people/).click();
  await getButton(page, /^Download .* kB$/)
    .first()
    .click();
  await page.getByText("1 of 5 downloaded").waitFor({ timeout: 120_000 });
  await context.setOffline(true);
  await getButton(page, /Listen hands-free/).click();
  await getButton(page, "Pause").click();
  await captureScreen(page, "hands-free-offline");
  await getButton(page, "Close").click();
  await context.setOffline(false);

  const mediaRelease = Promise.withResolvers();
  await page.route(`${API_URL}/media/*`, (route) =>
    mediaRelease.promise.then(() => route.continue()),
  );
  await getButton(page, /^Download .* kB$/)
    .first()
    .click();
  await captureScreen(page, "unit");
  await getButton(page, /Listen hands-free/).click();
  await captureScreen(page, "hands-free-loading");
  mediaRelease.resolve();
  await getButton(page, "Pause").click({ timeout: 180_000 });
  await getButton(page, "Next line").click();
  await captureScreen(page, "hands-free");
  await getButton(page, "Jump to a lesson").click();
  await captureScreen(page, "hands-free-lessons");
  await page.keyboard.press("Escape");
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await getButton(page, "Close").click();

  await getButton(page, "Download all").click();
  await getButton(page, "Storage").click({ timeout: 180_000 });
  await captureScreen(page, "storage");
  await getButton(page, "Remove all downloads").click();
  await getButton(page, "Remove").click();
  await captureScreen(page, "storage-empty");
});
