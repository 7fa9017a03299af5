import { createEmail, PASSWORD, readMailedCode } from "./support/learner";
import { getButton } from "./support/lesson";
import { expect, test } from "./support/test";

test("acceptance 1: a new learner finishes Onboarding and sees an empty Today", async ({
  page,
}) => {
  await page.goto("/");
  await page.getByLabel("E-mail", { exact: true }).fill(createEmail());
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await getButton(page, "Start speaking").click();
  for (const choice of ["Beginner", "10 minutes", "Polite"]) {
    await page.getByRole("radio", { name: choice }).click();
    await getButton(page, "Continue").click();
  }
  await getButton(page, "Remind me and start").click();

  await expect(page.getByRole("img", { name: "0-day streak" })).toBeVisible();
  await expect(page.getByText("0 of 10 minutes")).toBeVisible();
  await expect(getButton(page, "Review, 0 due")).toBeVisible();
});

test("a mailed code creates an account", async ({ page }) => {
  const email = createEmail();
  await page.goto("/");
  await page.getByLabel("E-mail", { exact: true }).fill(email);
  await getButton(page, "E-mail me a code instead").click();
  await page.getByText("Check your e-mail").waitFor();
  await page.getByLabel("Code", { exact: true }).fill(readMailedCode(email));
  await getButton(page, "Continue").click();

  await expect(page.getByText("How’s your Japanese?")).toBeVisible();
});
