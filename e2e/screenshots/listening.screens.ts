import type { Page } from "@playwright/test";

import { captureScreen } from "../support/capture";
import { runCommand, signIn } from "../support/learner";
import { getButton } from "../support/lesson";
import { test } from "../support/test";

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).first().click();
}

/** Opens a drill, and returns a function that answers its question at an index. */
async function startDrill(page: Page, name: RegExp) {
  const response = page.waitForResponse(
    (it) => it.url().endsWith("/rounds") && it.request().method() === "POST",
  );
  await pressButtons(page, name);
  const { questions } = await (await response).json();
  await page.getByText("1 of 10").waitFor();
  return async (index: number, isCorrect: boolean) => {
    const { options, answerIndex } = questions[index];
    const { line } = options[isCorrect ? answerIndex : (answerIndex + 1) % options.length];
    await page.getByText(line.meaning, { exact: true }).click();
  };
}

test("kana chart and locked drills", async ({ page, learner }) => {
  await signIn(page, learner.email);
  await page.getByRole("tab", { name: "Study" }).click();
  await pressButtons(page, /^Kana chart/, "か, ka");
  await captureScreen(page, "kana-chart");
  await page.getByRole("radio", { name: /Katakana/ }).click();
  await pressButtons(page, "ピョ, pyo");
  await captureScreen(page, "kana-chart-combined");
  await pressButtons(page, /^Back$/, /^Listening drills/);
  await captureScreen(page, "listening-menu-locked");
  await pressButtons(page, /^Prices/);
  await captureScreen(page, "listening-locked");
});

test("listening drills", async ({ page, learner }) => {
  test.slow();
  await runCommand("entitlement", "grant", learner.email);
  await signIn(page, learner.email);
  await page.getByRole("tab", { name: "Study" }).click();
  await pressButtons(page, /^Listening drills/);
  const answerQuestion = await startDrill(page, /^Long vowels/);
  await captureScreen(page, "listening-question");
  for (let index = 0; index < 10; index++) {
    await answerQuestion(index, index > 1);
    if (index === 0) await captureScreen(page, "listening-miss");
    await pressButtons(page, "Continue");
  }
  await page.getByText("8 of 10 heard right.").waitFor();
  await captureScreen(page, "listening-summary");
  await pressButtons(page, "Done");
  for (const [name, title] of Object.entries({
    pitch: /^Pitch/,
    prices: /^Prices/,
    contractions: /^Short forms/,
  })) {
    await (
      await startDrill(page, title)
    )(0, name === "prices");
    await captureScreen(page, `listening-${name}`);
    await pressButtons(page, "Close");
  }
  await page.route("**/listening/rounds", (route) => route.abort());
  await pressButtons(page, /^Times/);
  await page.getByText("That didn’t load").waitFor();
  await captureScreen(page, "listening-error");
});
