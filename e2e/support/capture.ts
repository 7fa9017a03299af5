import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
/** Long enough for the score ring, the slowest animation. */
const ANIMATION_MILLISECONDS = 650;

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
  expect.soft(seriousViolations, `axe violations on ${name}`).toEqual([]);
}

/** Saves the screen to artifacts/screenshots/ at both sizes, light and dark, and runs axe on it. */
export async function captureScreen(page: Page, name: string) {
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_MILLISECONDS);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of [SMALL_VIEWPORT, LARGE_VIEWPORT]) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(150);
      await page.screenshot({
        path: `artifacts/screenshots/${name}.${viewport.width}.${colorScheme}.png`,
      });
    }
    await checkAccessibility(page, `${name} (${colorScheme})`);
  }
}
