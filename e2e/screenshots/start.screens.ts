import { captureScreen } from "../support/capture";
import { createEmail, createLearner, PASSWORD, runCommand, signIn } from "../support/learner";
import { getButton } from "../support/lesson";
import { test } from "../support/test";

test("welcome, Onboarding and Today", async ({ page, context }) => {
  await page.goto("/");
  await getButton(page, "Start speaking").waitFor({ timeout: 90_000 });
  await captureScreen(page, "welcome");
  await getButton(page, "Start speaking").click();
  await captureScreen(page, "welcome-invalid");
  await page.getByLabel("E-mail", { exact: true }).fill(createEmail());
  await getButton(page, "E-mail me a code instead").click();
  await page.getByText("Check your e-mail").waitFor();
  await captureScreen(page, "welcome-code");
  await getButton(page, "Use another address or a password").click();
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await getButton(page, "Start speaking").click();
  await page.getByText("How’s your Japanese?").waitFor();
  for (const question of ["level", "goal", "register"]) {
    await captureScreen(page, `onboarding-${question}`);
    await getButton(page, "Continue").click();
  }
  await page.getByLabel("What should we call you?").fill("Sam");
  await captureScreen(page, "onboarding-reminder");
  await getButton(page, "Remind me and start").click();
  await getButton(page, /^Next lesson/).waitFor();
  await captureScreen(page, "today-empty");
  await context.setOffline(true);
  await captureScreen(page, "today-offline");
});

test("signing in with a wrong password", async ({ page, learner }) => {
  await page.goto("/");
  await getButton(page, "I already have an account").click({ timeout: 90_000 });
  await page.getByLabel("E-mail", { exact: true }).fill(learner.email);
  await page.getByLabel("Password", { exact: true }).fill(`not ${PASSWORD}`);
  await getButton(page, "Sign in").click();
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "welcome-wrong-password");
});

test("Today after the last lesson", async ({ page }) => {
  const learner = await createLearner({ level: "advanced" });
  await runCommand("entitlement", "grant", learner.email);
  const units = await learner.callApi("GET", "/catalogue/units");
  for (const { lessons } of units.filter(({ level }) => level === "advanced")) {
    for (const { id, stepCount } of lessons) {
      const progress = { lessonId: id, state: "completed", stepIndex: stepCount };
      await learner.callApi("PUT", "/progress", progress);
    }
  }
  await signIn(page, learner.email);
  await getButton(page, "Review due words").waitFor();
  await captureScreen(page, "today-course-finished");
});

test("Today while loading and after an error", async ({ page, learner }) => {
  const heldRoute = Promise.withResolvers();
  await page.route("**/catalogue/units", heldRoute.resolve);
  await signIn(page, learner.email);
  await captureScreen(page, "today-loading");
  await (await heldRoute.promise).abort();
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "today-error");
});

test("the profile while loading", async ({ page, learner }) => {
  const heldRoute = Promise.withResolvers();
  await page.route("**/profile", heldRoute.resolve, { times: 1 });
  const signingIn = signIn(page, learner.email);
  const route = await heldRoute.promise;
  await captureScreen(page, "profile-loading");
  await route.continue();
  await signingIn;
});

test("an unpublished course", async ({ page, learner }) => {
  await page.route("**/catalogue/units", (route) => route.fulfill({ json: [] }));
  await signIn(page, learner.email);
  await captureScreen(page, "today-unpublished");
  await page.getByRole("tab", { name: "Course" }).click();
  await getButton(page, "Check again").last().waitFor();
  await captureScreen(page, "course-unpublished");
});

test("a screen that throws while rendering", async ({ page, learner }) => {
  await page.route("**/lessons/*", async (route) => {
    const lesson = await (await route.fetch()).json();
    const step = lesson.steps.find(({ answers }) => answers);
    await route.fulfill({ json: { ...lesson, steps: [{ ...step, answers: [] }] } });
  });
  await signIn(page, learner.email);
  await getButton(page, /^Next lesson/).click();
  await page.getByText("This screen ran into a problem").waitFor();
  await captureScreen(page, "render-error");
});
