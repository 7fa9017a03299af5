import type { Page } from "@playwright/test";

import { signIn } from "./support/learner";
import { expect, test } from "./support/test";

const DAY_MILLISECONDS = 86_400_000;
const WATER = { word: "水", reading: "みず", meaning: "water" };

async function reviewCard(page: Page, gradeName: string) {
  await page.getByRole("button", { name: "Start review" }).click();
  await page.getByRole("button", { name: "Show answer" }).click();
  await page.getByRole("button", { name: gradeName }).click();
  await page.getByRole("button", { name: "Done" }).click();
}

test("acceptance 10: Good schedules a new card a day later, and Again then lapses it", async ({
  page,
  learner,
}) => {
  const getCard = async () => (await learner.callApi("GET", "/review/cards")).items[0];
  await learner.callApi("PUT", `/review/cards/${crypto.randomUUID()}`, WATER);
  await page.clock.install();
  await signIn(page, learner.email);
  await page.getByRole("tab", { name: "Study" }).click();

  const startTime = Date.now();
  await reviewCard(page, "Good, 1 day");
  await expect.poll(getCard).toMatchObject({ intervalDays: 1, reps: 1 });
  const gradedTime = Date.parse((await getCard()).dueAt) - DAY_MILLISECONDS;
  // The page's clock can lag the test's slightly.
  expect(gradedTime).toBeGreaterThan(startTime - 10_000);
  expect(gradedTime).toBeLessThanOrEqual(Date.now());
  await expect(page.getByText("Your next word is due tomorrow.")).toBeVisible();

  await page.clock.fastForward(DAY_MILLISECONDS + 60_000);
  await reviewCard(page, "Again, 1 day");
  await expect.poll(getCard).toMatchObject({ intervalDays: 1, lapses: 1, ease: 2.3 });
});
