import type { Page } from "@playwright/test";

import { API_URL } from "./support/environment";
import { signIn } from "./support/learner";
import { expect, test } from "./support/test";

const DAY_MILLISECONDS = 86_400_000;
/** The query cache is written at most once a second. */
const CACHE_WRITE_MILLISECONDS = 2000;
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
  const getCard = async () => (await learner.callApi("POST", "/review/cards/search", {})).items[0];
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

test("a due card is graded after a restart without a connection, and syncs later", async ({
  page,
  learner,
}) => {
  await learner.callApi("PUT", `/review/cards/${crypto.randomUUID()}`, WATER);
  await signIn(page, learner.email);
  await page.getByRole("button", { name: "Review, 1 due" }).waitFor();
  await page.waitForTimeout(CACHE_WRITE_MILLISECONDS);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await page.getByRole("tab", { name: "Study" }).click();
  await reviewCard(page, "Easy, 4 days");
  await expect(page.getByText("All caught up")).toBeVisible();
  await page.unroute(`${API_URL}/**`);
  await page.reload();

  await expect
    .poll(() => learner.callApi("POST", "/review/cards/search", {}))
    .toMatchObject({ items: [{ intervalDays: 4, reps: 1 }] });
});
