import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { PASSWORD, readMailedCode, signIn } from "./support/learner";
import { getButton } from "./support/lesson";
import { expect, test } from "./support/test";

test("acceptance 12: after deleting the account, signing in again starts afresh", async ({
  page,
  learner,
}) => {
  const occurredAt = new Date().toISOString();
  await learner.callApi("POST", "/practice-events", {
    events: [{ id: randomUUID(), eventType: "step", durationSeconds: 300, occurredAt }],
  });
  await signIn(page, learner.email);
  await expect(page.getByRole("img", { name: "1-day streak" })).toBeVisible();
  await getButton(page, "Settings").click();
  await getButton(page, /Delete account/).click();
  await getButton(page, "Delete my account").click();
  await page.getByLabel("Current password").fill(PASSWORD);
  await getButton(page, "Delete for good").click();
  await page.getByText("Your account has been deleted.").waitFor();
  await expect(learner.callApi("GET", "/profile")).rejects.toThrow("401");

  await page.getByLabel("E-mail", { exact: true }).fill(learner.email);
  await getButton(page, "E-mail me a code instead").click();
  await page.getByText("Check your e-mail").waitFor();
  await page.getByLabel("Code", { exact: true }).fill(readMailedCode(learner.email));
  await getButton(page, "Continue").click();
  for (const choice of ["Beginner", "10 minutes", "Polite"]) {
    await page.getByRole("radio", { name: choice }).click();
    await getButton(page, "Continue").click();
  }
  await getButton(page, "Start without a reminder").click();

  await expect(page.getByRole("img", { name: "0-day streak" })).toBeVisible();
  await expect(page.getByText("0 of 10 minutes")).toBeVisible();
});

test("the export is a JSON file of the learner's records", async ({ page, learner }) => {
  await signIn(page, learner.email);
  await getButton(page, "Settings").click();
  const download = page.waitForEvent("download");
  await getButton(page, /Export my data/).click();

  const records = JSON.parse(readFileSync(await (await download).path(), "utf8"));

  expect(records).toMatchObject({
    users: [{ email: learner.email }],
    profiles: [{ displayName: "Sam" }],
  });
});
