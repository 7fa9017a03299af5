import { signIn } from "./support/learner";
import { getButton, getFeedbackPanel, openFirstSpeakStep, readScore } from "./support/lesson";
import { recordClip } from "./support/microphone";
import { expect, test } from "./support/test";

async function waitForAttemptId(page) {
  const response = await page.waitForResponse(
    (reply) => reply.status() === 201 && reply.url().endsWith("/attempts"),
  );
  return (await response.json()).id;
}

function collectUploads(page) {
  const uploadUrls = [];
  page.on("request", (request) => {
    if (request.method() === "POST" && /\/(media|attempts)$/.test(request.url()))
      uploadUrls.push(request.url());
  });
  return uploadUrls;
}

test.beforeEach(async ({ page, learner }) => {
  await signIn(page, learner.email);
  await openFirstSpeakStep(page);
});

test("acceptance 5: a recording gets a transcript, a score and issues", async ({
  page,
  learner,
}) => {
  const attemptId = waitForAttemptId(page);

  await recordClip(page, "ohayou-gozaimasu.flac", 5000);

  expect(await readScore(page)).toBeGreaterThanOrEqual(80);
  await expect(getFeedbackPanel(page).getByText("We heard").locator("..")).toContainText(
    "おはようございます",
  );
  const attempt = await learner.callApi("GET", `/attempts/${await attemptId}`);
  expect(attempt).toMatchObject({ status: "done", issues: expect.any(Array) });
});

test("a different sentence scores low", async ({ page }) => {
  await recordClip(page, "unrelated.flac", 4000);

  expect(await readScore(page)).toBeLessThanOrEqual(30);
});

test("acceptance 6: a recording of half a second is refused and not stored", async ({ page }) => {
  const uploadUrls = collectUploads(page);

  // recordClip needs about 300 ms to notice that recording has started.
  await recordClip(page, "hai.flac", 200);

  await expect(page.getByText("Too short, hold to speak")).toBeVisible();
  expect(uploadUrls).toEqual([]);
});

test("a silent recording is not sent", async ({ page }) => {
  const uploadUrls = collectUploads(page);

  await recordClip(page, null, 1500);

  await expect(page.getByText("We didn't hear you")).toBeVisible();
  expect(uploadUrls).toEqual([]);
});

test("acceptance 8: an offline recording is queued, then analysed on reconnecting", async ({
  page,
  context,
  learner,
}) => {
  await context.setOffline(true);
  await recordClip(page, "ohayou-gozaimasu.flac");
  await expect(
    page.getByText("You're offline — recording saved, will analyse when connected"),
  ).toBeVisible();
  const outbox = JSON.parse(await page.evaluate(() => localStorage.outbox));
  const queuedAttempt = outbox.find(({ kind }) => kind === "attempt");

  await context.setOffline(false);

  expect(await readScore(page)).toBeGreaterThanOrEqual(80);
  expect(await learner.callApi("GET", `/attempts/${queuedAttempt.id}`)).toMatchObject({
    status: "done",
  });
});

test.describe("without the microphone", () => {
  test.use({ permissions: [] });

  test("acceptance 7: a speak step offers a typed answer and system settings", async ({ page }) => {
    await expect(page.getByLabel("Your answer")).toBeVisible();
    await expect(getButton(page, "Open settings")).toBeVisible();
  });
});
