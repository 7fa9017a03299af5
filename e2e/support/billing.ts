import type { Page } from "@playwright/test";

import { createLearner, signIn } from "./learner";
import { getButton } from "./lesson";

/** Changes the settings of dev/billing.fake.ts. */
export async function configureStore(page: Page, settings: object) {
  await page.evaluate((changes) => Object.assign(hanasebaBilling.settings, changes), settings);
}

/** Signs in a free learner whose next lesson on Today is the first of a paid unit. */
export async function signInAtPaidUnit(page: Page) {
  const learner = await createLearner({ level: "elementary" });
  await signIn(page, learner.email);
  return learner;
}

export async function tapNextLesson(page: Page) {
  await getButton(page, /^Next lesson/).click();
}
