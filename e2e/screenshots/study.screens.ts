import type { Page } from "@playwright/test";

import { captureScreen } from "../support/capture";
import { signIn } from "../support/learner";
import { test } from "../support/test";

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole("button", { name }).first().click();
}

test("study with an empty deck", async ({ page, learner }) => {
  await signIn(page, learner.email);
  await page.getByRole("tab", { name: "Study" }).click();
  await page.getByText("No words to review yet").waitFor();
  await captureScreen(page, "study-empty");
  await pressButtons(page, "Practise lesson words");
  await captureScreen(page, "lesson-words-empty");
  await page.route("**/review/cards/search", () => {});
  await pressButtons(page, /^Back$/, "My deck");
  await captureScreen(page, "deck-loading");
  await page.route("**/review/cards/search", (route) => route.abort());
  await page.getByLabel("Search your deck").fill("water");
  await page.getByText("That didn’t load").waitFor();
  await captureScreen(page, "deck-error");
  await page.unrouteAll();
  await page.getByLabel("Search your deck").fill("");
  await pressButtons(page, /^Back$/, "My deck");
  await page.getByText("Your deck is empty").waitFor();
  await captureScreen(page, "deck-empty");
});

test.describe("with a finished lesson", () => {
  test.beforeEach(async ({ page, learner }) => {
    const word = { word: "注文", reading: "ちゅうもん", meaning: "order; request" };
    const [unit] = await learner.callApi("GET", "/catalogue/units");
    const progress = { lessonId: unit.lessons[1].id, state: "completed", stepIndex: 0 };
    await learner.callApi("PUT", "/progress", progress);
    await learner.callApi("PUT", `/review/cards/${crypto.randomUUID()}`, word);
    await signIn(page, learner.email);
    await page.getByRole("tab", { name: "Study" }).click();
  });

  test("review and deck", async ({ page, context }) => {
    await captureScreen(page, "study");
    await pressButtons(page, "Start review");
    await captureScreen(page, "flashcard-front");
    await pressButtons(page, "Show answer");
    const summary = page.getByText("Worth another look");
    for (let index = 0; !(await summary.isVisible()); index++) {
      if (await page.getByText("name", { exact: true }).isVisible())
        await captureScreen(page, "flashcard-back");
      await pressButtons(page, ["Again", "Good", "Easy", "Good"][index % 4]!);
      const revealButton = page.getByRole("button", { name: "Show answer" });
      await summary.or(revealButton).waitFor();
      if (await revealButton.isVisible()) await revealButton.click();
    }
    await captureScreen(page, "drill-summary");
    await pressButtons(page, "Done");
    await captureScreen(page, "study-caught-up");
    await pressButtons(page, "My deck");
    await captureScreen(page, "deck");
    await pressButtons(page, /注文（/);
    await captureScreen(page, "deck-card");
    await pressButtons(page, "Remove from deck", /^Remove$/, /^Back$/);
    await context.setOffline(true);
    await captureScreen(page, "study-offline");
  });

  test("drills", async ({ page }) => {
    await pressButtons(page, "More drills");
    await captureScreen(page, "drills-due");
    await pressButtons(page, "Matching");
    await page.getByRole("checkbox").first().click();
    await captureScreen(page, "matching");
    await pressButtons(page, "Close", "Practise lesson words");
    await captureScreen(page, "lesson-words");
    await pressButtons(page, "Lesson 2");
    await captureScreen(page, "drills-lesson");
    await pressButtons(page, "Reading");
    await captureScreen(page, "reading");
    await pressButtons(page, "Close", "Fill in the blank");
    await page.getByPlaceholder("Japanese or romaji").fill("hon");
    await captureScreen(page, "fill-in");
    await pressButtons(page, "Check");
    await captureScreen(page, "fill-in-answered");
  });
});
