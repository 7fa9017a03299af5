import { captureScreen } from "../support/capture";
import { PASSWORD, readMailedCode, signIn } from "../support/learner";
import { getButton, getFeedbackPanel } from "../support/lesson";
import { test } from "../support/test";

async function openProgress(page) {
  await page.getByRole("tab", { name: "Progress" }).click();
}

async function captureAt(page, text, name) {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test("Progress and the weak-spot round", async ({ page }) => {
  await signIn(page, "subscribed@example.com", "hanaseba-dev");
  await captureAt(page, /It slipped/, "today-weak-spot");
  await openProgress(page);
  await captureAt(page, "Per week", "progress");
  await captureAt(page, /^Grammar ·/, "progress-issues");
  await getButton(page, "Practise: The small っ").click();
  await captureAt(page, "Try these again", "weak-spot");
  await getButton(page, /^Say \d sentences/).click();
  await getButton(page, "Hold to speak").waitFor();
  await captureScreen(page, "speaking-round");
  await getButton(page, "Can’t speak now").click();
  const summary = page.getByText("Nicely done");
  while (!(await summary.isVisible())) {
    await page.getByLabel("Your answer").fill("はい");
    await getButton(page, "Check").click();
    await getButton(getFeedbackPanel(page), "Continue").click();
    await getFeedbackPanel(page).waitFor({ state: "hidden" });
  }
  await captureScreen(page, "speaking-round-summary");
});

test("Progress without data", async ({ page, learner }) => {
  await page.route(/\/insights/, () => {});
  await signIn(page, learner.email);
  await openProgress(page);
  await captureScreen(page, "progress-loading");
  await page.route(/\/insights/, (route) => route.abort());
  await page.reload();
  await openProgress(page);
  await captureAt(page, "That didn’t load", "progress-error");
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await getButton(page, "Retry").click();
  await captureAt(page, "Watch your Japanese grow", "progress-empty");
});

test("Settings", async ({ page, context, learner }) => {
  await signIn(page, learner.email);
  await getButton(page, "Settings").click();
  await page.getByLabel("Daily reminder").click();
  await captureScreen(page, "settings");
  await getButton(page, /Name/).click();
  await captureScreen(page, "settings-name");
  await page.keyboard.press("Escape");
  await getButton(page, /Level/).click();
  await captureScreen(page, "settings-level");
  await page.getByRole("radio", { name: "Beginner" }).click();
  await captureAt(page, "Restore purchases", "settings-subscription");
  await captureAt(page, "Privacy, credits and licences", "settings-data");
  await getButton(page, /Delete my recordings/).click();
  await captureScreen(page, "delete-recordings");
  await page.keyboard.press("Escape");
  await getButton(page, /About/).click();
  await captureScreen(page, "about");
  await captureAt(page, "SwiftF0", "about-credits");
  await getButton(page, "Back").click();
  await getButton(page, /Delete account/).click();
  await captureScreen(page, "delete-account");
  await getButton(page, "Delete my account").click();
  await page.getByLabel("Current password").fill(`not ${PASSWORD}`);
  await getButton(page, "Delete for good").click();
  await captureAt(page, /isn't right/, "delete-account-wrong-password");
  await page.keyboard.press("Escape");
  await getButton(page, "Back").click();
  await context.setOffline(true);
  await page.getByLabel("Daily reminder").click();
  await getButton(page, /Sign out/).click();
  await captureScreen(page, "sign-out-warning");
});

test("a change that the server refuses", async ({ page, learner }) => {
  await signIn(page, learner.email);
  await getButton(page, "Settings").click();
  await page.route("**/profile", (route) =>
    route.request().method() === "GET"
      ? route.continue()
      : route.fulfill({
          status: 422,
          json: { code: "invalid_input", message: "That time isn’t valid." },
        }),
  );
  await page.getByLabel("Daily reminder").click();
  await captureAt(page, "See why", "sync-rejected");
  await getButton(page, /See why/).click();
  await captureScreen(page, "sync-rejected-details");
});

test("the password offer", async ({ page, learner }) => {
  await page.goto("/");
  await page.getByLabel("E-mail", { exact: true }).fill(learner.email);
  await getButton(page, "E-mail me a code instead").click();
  await page.getByText("Check your e-mail").waitFor();
  await page.getByLabel("Code", { exact: true }).fill(readMailedCode(learner.email));
  await getButton(page, "Continue").click();
  await captureAt(page, "Choose a new password?", "today-password-offer");
  await getButton(page, "Set a password").click();
  await page.getByLabel("New password").fill(PASSWORD);
  await captureScreen(page, "password");
  await getButton(page, "Save password").click();
  await page.getByText("Your new password is saved.").waitFor();
});
