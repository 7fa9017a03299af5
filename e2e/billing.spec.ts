import { configureStore, signInAtPaidUnit, tapNextLesson } from "./support/billing";
import { signIn } from "./support/learner";
import { getButton } from "./support/lesson";
import { expect, test } from "./support/test";

const TWO_DAYS_IN_MILLISECONDS = 2 * 24 * 60 * 60 * 1000;

function getFirstStep(page) {
  return page.getByRole("progressbar", { name: /^Step 1 of/ });
}

async function purchaseThreeMonths(page) {
  await tapNextLesson(page);
  await page.getByRole("radio", { name: /3 months/ }).click();
  await getButton(page, "Subscribe for $29.99").click();
}

async function reopenLesson(page) {
  await getFirstStep(page).waitFor();
  await getButton(page, "Close").click();
  await tapNextLesson(page);
}

test("acceptance 2: a lesson in a paid unit opens the Paywall with two plans", async ({
  page,
  learner,
}) => {
  const [, paidUnit] = await learner.callApi("GET", "/catalogue/units");
  await signIn(page, learner.email);
  await page.getByRole("tab", { name: "Course" }).click();
  await page.getByRole("button", { name: paidUnit.title }).click();

  await page.getByRole("button", { name: paidUnit.lessons[1].title }).click();

  await expect(page.getByRole("radio")).toHaveText([/6 months.*\$49\.99/, /3 months.*\$29\.99/]);
});

test("acceptance 3: a purchase activates the entitlement and opens the lesson", async ({
  page,
}) => {
  const learner = await signInAtPaidUnit(page);

  await purchaseThreeMonths(page);

  await expect(getFirstStep(page)).toBeVisible();
  expect(await learner.callApi("GET", "/entitlement")).toMatchObject({
    active: true,
    plan: "three_month",
    willRenew: true,
  });
});

test("acceptance 4: a cancelled plan is open until it expires", async ({ page }) => {
  await page.clock.install();
  const learner = await signInAtPaidUnit(page);
  await configureStore(page, { periodDays: 1, willRenew: false });
  await purchaseThreeMonths(page);

  await reopenLesson(page);
  await expect(getFirstStep(page)).toBeVisible();
  expect(await learner.callApi("GET", "/entitlement")).toMatchObject({ willRenew: false });

  await getButton(page, "Close").click();
  await page.clock.fastForward(TWO_DAYS_IN_MILLISECONDS);
  await getButton(page, /^Next lesson.*Subscribe to open/).click();
  await expect(page.getByRole("radio")).toHaveCount(2);
});

test("a lesson that was tried free opens directly afterwards", async ({ page }) => {
  await signInAtPaidUnit(page);
  await tapNextLesson(page);
  await getButton(page, "Try this lesson free").click();

  await reopenLesson(page);

  await expect(getFirstStep(page)).toBeVisible();
});
