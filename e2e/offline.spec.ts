import { API_URL } from "./support/environment";
import { signIn } from "./support/learner";
import { completeLesson, fetchFirstLesson, getButton, openNextLesson } from "./support/lesson";
import { expect, test } from "./support/test";

/** `context.setOffline` would also block the bundle, which a phone has installed. */
function installNetworkSwitch() {
  Object.defineProperty(navigator, "onLine", { get: () => localStorage["e2e.offline"] !== "true" });
}

function installPlaybackCounter() {
  const { play } = HTMLMediaElement.prototype;
  globalThis.playedClipCount = 0;
  HTMLMediaElement.prototype.play = function () {
    return play.call(this).then(() => void globalThis.playedClipCount++);
  };
}

async function setOffline(page, isOffline) {
  if (isOffline) await page.route(`${API_URL}/**`, (route) => route.abort("internetdisconnected"));
  else await page.unroute(`${API_URL}/**`);
  await page.evaluate((isOffline) => {
    localStorage["e2e.offline"] = isOffline;
    dispatchEvent(new Event(isOffline ? "offline" : "online"));
  }, isOffline);
}

/** Drops the audio cache, as the system may, so that only downloads can supply a clip. */
async function restartApp(page) {
  await page.evaluate(() => caches.delete("cache"));
  await page.reload();
  await page.getByRole("tab", { name: "Today" }).waitFor({ timeout: 60_000 });
}

async function downloadFirstLesson(page) {
  await page.getByRole("tab", { name: "Course" }).click();
  await getButton(page, /^Meeting people/).click();
  await getButton(page, /^Download .* kB$/)
    .first()
    .click();
  await page.getByText("1 of 5 downloaded").waitFor({ timeout: 120_000 });
}

test("a downloaded lesson plays offline across restarts, and syncs on reconnecting", async ({
  page,
  learner,
}) => {
  test.slow();
  const lesson = await fetchFirstLesson(learner);
  await page.addInitScript(installPlaybackCounter);
  await page.addInitScript(installNetworkSwitch);
  await signIn(page, learner.email);
  await downloadFirstLesson(page);
  await setOffline(page, true);

  await restartApp(page);
  await openNextLesson(page);
  await expect.poll(() => page.evaluate(() => globalThis.playedClipCount)).toBeGreaterThan(0);
  await completeLesson(page, lesson);
  await restartApp(page);

  await expect(getButton(page, /^Next lesson/)).toContainText("Lesson 2");
  await setOffline(page, false);
  await expect
    .poll(() => learner.callApi("GET", "/progress"), { timeout: 60_000 })
    .toMatchObject([{ lessonId: lesson.id, state: "completed", score: 100 }]);
});

test("hands-free listening plays a download offline: a line, a pause, the line again", async ({
  page,
  learner,
}) => {
  test.slow();
  await page.addInitScript(installNetworkSwitch);
  await signIn(page, learner.email);
  await downloadFirstLesson(page);
  await setOffline(page, true);

  await getButton(page, /Listen hands-free/).click();

  await expect(page.getByRole("img", { name: "Now: Say it" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Now: Again" })).toBeVisible();
  await expect(page.getByText(/^Line 2 of/)).toBeVisible();
});
