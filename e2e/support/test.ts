import { test as baseTest } from "@playwright/test";

import { API_URL } from "./environment";
import { createLearner } from "./learner";
import { installMicrophone } from "./microphone";

export { expect } from "@playwright/test";

export const test = baseTest.extend<{ learner: Awaited<ReturnType<typeof createLearner>> }>({
  async page({ page }, use) {
    await page.addInitScript(
      (hanasebaApiUrl) => Object.assign(globalThis, { hanasebaApiUrl }),
      API_URL,
    );
    await page.addInitScript(installMicrophone);
    // Metro's sockets would reload the page when a file is saved, or when the test goes offline.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    await use(page);
  },
  /** A new free beginner who has finished Onboarding. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
  async learner({}, use) {
    await use(await createLearner());
  },
});
