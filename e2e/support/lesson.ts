import { expect, type Locator, type Page } from "@playwright/test";

export function getButton(page: Page | Locator, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getFeedbackPanel(page: Page) {
  return page.getByRole("dialog", { name: "Feedback" });
}

export async function openNextLesson(page: Page) {
  await getButton(page, /^Next lesson/).click();
  await page.getByRole("progressbar", { name: /^Step \d+ of/ }).waitFor();
}

/** From Today, for a new learner. The step's target is おはようございます。 */
export async function openFirstSpeakStep(page: Page) {
  await openNextLesson(page);
  await getButton(page, "Continue").click();
}

export async function readScore(page: Page) {
  const label = await page.getByRole("img", { name: /^Score \d+/ }).getAttribute("aria-label");
  return Number(/\d+/.exec(label!)![0]);
}

/** Answers one step correctly. A speak step is typed, so typing must already be chosen. */
async function completeStep(page: Page, step) {
  if (step.type === "quiz") await getButton(page, step.choices[step.answerIndex]).click();
  if (step.type !== "speak") return getButton(page, "Continue").click();
  await page.getByLabel("Your answer").fill(step.answers[0].romaji);
  await getButton(page, "Check").click();
  await getFeedbackPanel(page)
    .getByText(/Spot on|That’s it|Saved for later/)
    .waitFor();
  await getButton(getFeedbackPanel(page), "Continue").click();
}

/** Plays an open lesson from its first step to its summary, typing the answers in romaji. */
export async function completeLesson(page: Page, lesson, beforeStep = async (_step) => {}) {
  for (const [index, step] of lesson.steps.entries()) {
    await page
      .getByRole("progressbar", { name: `Step ${index + 1} of ${lesson.steps.length}` })
      .waitFor();
    await beforeStep(step);
    if (await getButton(page, "Can’t speak now").isVisible())
      await getButton(page, "Can’t speak now").click();
    await completeStep(page, step);
  }
  await expect(page.getByText("Lesson complete")).toBeVisible();
}

export async function fetchFirstLesson(learner) {
  const [firstUnit] = await learner.callApi("GET", "/catalogue/units");
  return learner.callApi("GET", `/lessons/${firstUnit.lessons[0].id}`);
}
