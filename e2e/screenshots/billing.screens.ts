import { configureStore, signInAtPaidUnit, tapNextLesson } from "../support/billing";
import { captureScreen } from "../support/capture";
import { getButton } from "../support/lesson";
import { test } from "../support/test";

test("the Paywall's outcomes", async ({ page }) => {
  await signInAtPaidUnit(page);
  await tapNextLesson(page);
  await page.getByRole("radiogroup").waitFor();
  await captureScreen(page, "paywall");
  await getButton(page, "Restore").click();
  await page.getByText(/didn’t find an active subscription/).waitFor();
  await captureScreen(page, "paywall-nothing-to-restore");
  for (const [outcome, message] of [
    ["cancel", /haven’t been charged/],
    ["fail", /couldn’t finish/],
    ["pending", /waiting for approval/],
  ] as const) {
    await configureStore(page, { outcome });
    await getButton(page, /^Subscribe for/).click();
    await page.getByText(message).waitFor();
    await captureScreen(page, `paywall-${outcome}`);
  }
});

test("the Paywall without plans", async ({ page, context }) => {
  await signInAtPaidUnit(page);
  await getButton(page, /^Next lesson/).waitFor();
  await context.setOffline(true);
  await tapNextLesson(page);
  await captureScreen(page, "paywall-offline");
  await configureStore(page, { prices: "failing" });
  await context.setOffline(false);
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "paywall-error");
  await configureStore(page, { prices: "unavailable" });
  await getButton(page, "Retry").click();
  await captureScreen(page, "paywall-unavailable");
  await page.reload();
  await getButton(page, /^Next lesson/).waitFor();
  await configureStore(page, { prices: "loading" });
  await tapNextLesson(page);
  await captureScreen(page, "paywall-loading");
});

test("the subscription in Settings", async ({ page }) => {
  await signInAtPaidUnit(page);
  await getButton(page, "Settings").click();
  await getButton(page, "Restore purchases").click();
  await page.getByText(/didn’t find an active subscription/).scrollIntoViewIfNeeded();
  await captureScreen(page, "subscription-free");
  await page.getByRole("button", { name: "See plans" }).click();
  await getButton(page, /^Subscribe for/).click();
  await page.getByText(/^Renews on/).scrollIntoViewIfNeeded();
  await captureScreen(page, "subscription-active");
});
