import { captureScreen } from "../support/capture";
import { createConversation } from "../support/conversation";
import { API_URL } from "../support/environment";
import { signIn } from "../support/learner";
import { getButton } from "../support/lesson";
import { test } from "../support/test";

/** Holds the requests to `route`, so that a screen that opens later has nothing cached. */
async function holdRequests(page, route: string) {
  const release = Promise.withResolvers();
  await page.route(`${API_URL}${route}`, (request) => release.promise.then(() => request.abort()));
  return release.resolve;
}

async function captureQueryStates(page, name: string, failRequests: () => void) {
  await captureScreen(page, `${name}-loading`);
  failRequests();
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, `${name}-error`);
  await page.context().setOffline(true);
  await page.getByRole("alert").waitFor();
  await getButton(page, "Retry").click();
  await page.getByRole("heading", { name: "You’re offline" }).waitFor();
  await captureScreen(page, `${name}-unreachable`);
}

for (const [tabName, route] of [
  ["Course", "/catalogue/units"],
  ["Talk", "/scenarios*"],
]) {
  test(`${tabName} while loading, after an error and offline`, async ({ page, learner }) => {
    const failRequests = await holdRequests(page, route);
    await signIn(page, learner.email);
    await page.getByRole("tab", { name: tabName }).click();
    await captureQueryStates(page, tabName.toLowerCase(), failRequests);
  });
}

test("a lesson while loading, after an error and offline", async ({ page, learner }) => {
  const failRequests = await holdRequests(page, "/lessons/*");
  await signIn(page, learner.email);
  await getButton(page, /^Next lesson/).click();
  await captureQueryStates(page, "lesson", failRequests);
});

test("a conversation while loading, after an error and offline", async ({ page, learner }) => {
  await createConversation(learner, ["サムです。"]);
  const failRequests = await holdRequests(page, "/sessions/*");
  await signIn(page, learner.email);
  await getButton(page, /^Conversation, Carry on/).click();
  await captureQueryStates(page, "conversation", failRequests);
});

// A unit opens from the loaded course, so it has no loading state and only a download can fail.
test("a unit after a failed download, and the tabs offline", async ({ page, context, learner }) => {
  await page.route(`${API_URL}/media/*`, (route) => route.abort());
  await signIn(page, learner.email);
  await page.getByRole("tab", { name: "Course" }).click();
  await getButton(page, /^Meeting people/).click();
  await getButton(page, /^Download .* kB$/)
    .last()
    .click();
  await getButton(page, /^Retry/)
    .first()
    .waitFor();
  await captureScreen(page, "unit-error");
  await context.setOffline(true);
  await captureScreen(page, "unit-offline");
  await getButton(page, "Back").click();
  await captureScreen(page, "course-offline");
  await page.getByRole("tab", { name: "Talk" }).click();
  await captureScreen(page, "talk-offline");
});
