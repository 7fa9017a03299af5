import { captureScreen } from "../support/capture";
import { signIn } from "../support/learner";
import { expect, test } from "../support/test";

const SEARCH_URL = "**/dictionary/search";

test.setTimeout(400_000);

test.beforeEach(async ({ page, learner }) => {
  await signIn(page, learner.email);
  await page.getByRole("tab", { name: "Study" }).click();
});

test("dictionary", async ({ page, context }) => {
  const searchField = page.getByLabel("Search the dictionary");
  await page.getByRole("button", { name: "Look up a word" }).click();
  await captureScreen(page, "dictionary-start");

  await searchField.fill("tabemasen");
  await page.getByRole("button", { name: /^食べる/ }).waitFor({ timeout: 240_000 });
  await searchField.fill("order");
  await page.getByRole("button", { name: /^注文/ }).first().waitFor();
  await captureScreen(page, "dictionary-results");
  await page.getByRole("button", { name: /^注文/ }).first().click();
  await page.getByRole("button", { name: "Add to deck" }).waitFor();
  await captureScreen(page, "dictionary-entry");
  await page.getByRole("button", { name: "Add to deck" }).click();
  await page.getByText("From JMdict").last().scrollIntoViewIfNeeded();
  await captureScreen(page, "dictionary-entry-added");
  await page.keyboard.press("Escape");

  await searchField.fill("qqqq");
  await page.getByText("No match").waitFor();
  await captureScreen(page, "dictionary-no-match");
  await page.route(SEARCH_URL, (route) =>
    route.fulfill({ json: { isImported: false, matches: [] } }),
  );
  await searchField.fill("tea");
  await page.getByText("The dictionary is getting ready").waitFor();
  await captureScreen(page, "dictionary-importing");
  await context.setOffline(true);
  await searchField.fill("coffee");
  await page.getByText("The dictionary needs a connection").waitFor();
  await captureScreen(page, "dictionary-offline");
});

test("phrasebook", async ({ page }) => {
  await page.getByRole("button", { name: /^Phrasebook/ }).click();
  await page.getByRole("radio", { name: "Saved" }).click();
  await captureScreen(page, "phrasebook-saved-empty");
  await page.getByRole("radio", { name: "All phrases" }).click();
  await page
    .getByRole("button", { name: /^Save / })
    .first()
    .click();
  await captureScreen(page, "phrasebook-catalogue");
  await page.getByRole("button", { name: "Theme: any" }).click();
  await captureScreen(page, "phrasebook-themes");
  await page.getByRole("radio", { name: "Eating out" }).click();
  await page
    .getByRole("button", { name: /^Subscribe to hear/ })
    .first()
    .waitFor();
  await page
    .getByRole("button", { name: /^Save / })
    .nth(1)
    .click();
  await page
    .getByRole("button", { name: /Polite$/ })
    .first()
    .click();
  await page.getByRole("radio", { name: /^Casual/ }).waitFor();
  await captureScreen(page, "phrasebook-phrase-locked");
  await page.getByRole("dialog").getByRole("group").getByRole("button").first().click();
  await page.getByRole("button", { name: "Add to deck" }).waitFor({ timeout: 240_000 });
  // Not captured: react-native-web drops the role of a covered modal, which axe reports.
  await page.getByRole("button", { name: /^Close Dictionary/ }).click({ position: { x: 9, y: 9 } });
  await page.getByRole("button", { name: "Close Phrase" }).click({ position: { x: 9, y: 9 } });

  await page.getByRole("button", { name: "Add a phrase" }).click();
  await page.getByLabel("Japanese", { exact: true }).fill("袋は大丈夫です。");
  await expect(page.getByLabel("Reading")).toHaveValue("ふくろはだいじょうぶです。");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await captureScreen(page, "phrasebook-editor");
  await page.getByLabel("Meaning").fill("I don’t need a bag.");
  await page.getByLabel("Note (optional)").fill("At the convenience store");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await page.getByRole("button", { name: "Play 袋は大丈夫です。" }).waitFor();
  await captureScreen(page, "phrasebook-saved");
  await page.getByRole("button", { name: /^袋は大丈夫です。/ }).click();
  await captureScreen(page, "phrasebook-phrase-personal");
});
