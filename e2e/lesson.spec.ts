import { signIn } from "./support/learner";
import { completeLesson, fetchFirstLesson, getButton, openNextLesson } from "./support/lesson";
import { expect, test } from "./support/test";

test("a lesson plays to its summary, and the next one becomes available", async ({
  page,
  learner,
}) => {
  await signIn(page, learner.email);
  await openNextLesson(page);

  await completeLesson(page, await fetchFirstLesson(learner));

  await expect(page.getByRole("img", { name: "Lesson score 100 out of 100" })).toBeVisible();
  await getButton(page, "Back to Today").click();
  await expect(getButton(page, /^Next lesson/)).toContainText("Lesson 2");
});
