import { signIn } from "./support/learner";
import { expect, test } from "./support/test";

/** A new database imports the dictionary in the background, and the screen polls until it has. */
const IMPORT_TIMEOUT_MILLISECONDS = 240_000;

test("acceptance 11: a dictionary word that is added appears in the due items", async ({
  page,
  learner,
}) => {
  test.slow();
  await signIn(page, learner.email);
  await page.getByRole("tab", { name: "Study" }).click();
  await page.getByRole("button", { name: "Look up a word" }).click();

  await page.getByLabel("Search the dictionary").fill("食べなかった");
  await page
    .getByRole("button", { name: /^食べる/ })
    .click({ timeout: IMPORT_TIMEOUT_MILLISECONDS });
  await page.getByRole("button", { name: "Add to deck" }).click();

  await expect(page.getByText("In your deck")).toBeVisible();
  await expect
    .poll(async () => (await learner.callApi("GET", "/review/due")).cards)
    .toMatchObject([{ customWord: "食べる", customReading: "たべる", customMeaning: "to eat" }]);
  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByText("1 word due").filter({ visible: true }).last()).toBeVisible();
});

test("a phrase that is written offline gets its reading after reconnecting", async ({
  page,
  context,
  learner,
}) => {
  await signIn(page, learner.email);
  await page.getByRole("tab", { name: "Study" }).click();
  await page.getByRole("button", { name: /^Phrasebook/ }).click();
  await context.setOffline(true);

  await page.getByRole("button", { name: "Add a phrase" }).click();
  await page.getByLabel("Japanese", { exact: true }).fill("一人で行きます");
  await page.getByLabel("Meaning").fill("I’ll go alone");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByText("Waiting to sync")).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByRole("button", { name: "Play 一人で行きます" })).toBeVisible();
  const { items } = await learner.callApi("GET", "/saved-phrases");
  expect(items).toMatchObject([{ jp: "一人で行きます", reading: "ひとりでいきます" }]);
});
