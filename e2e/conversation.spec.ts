import { createConversation, startFirstScenario, typeReply } from "./support/conversation";
import { signIn } from "./support/learner";
import { getButton } from "./support/lesson";
import { recordClip } from "./support/microphone";
import { expect, test } from "./support/test";

test("acceptance 9: at 40 turns sending is disabled and the summary appears", async ({
  page,
  learner,
}) => {
  // Asking for a repeat keeps the scenario from reaching its end.
  const sessionId = await createConversation(learner, Array(19).fill("もう一度お願いします。"));
  await signIn(page, learner.email);
  await getButton(page, /^Conversation, Carry on/).click();
  await expect(page.getByText("39 of 40 turns")).toBeVisible();

  await typeReply(page, "楽しいでした。");

  await expect(page.getByRole("heading", { name: "Summary" })).toBeVisible();
  await expect(getButton(page, "Practise aloud: 楽しかったです。")).toBeVisible();
  await getButton(page, "Read the conversation").click();
  await expect(page.getByText("40 of 40 turns")).toBeVisible();
  await expect(getButton(page, /^(Send|Hold to speak|Type instead)$/)).toHaveCount(0);
  const extraTurn = { id: crypto.randomUUID(), jp: "はい。" };
  await expect(learner.callApi("POST", `/sessions/${sessionId}/turns`, extraTurn)).rejects.toThrow(
    "409",
  );
});

test("a spoken turn is transcribed, sent and counted for the streak", async ({ page, learner }) => {
  await signIn(page, learner.email);
  await startFirstScenario(page);

  await recordClip(page, "konnichiwa.flac");
  await expect(page.getByLabel("Your reply")).toHaveValue(/こんにちは/);
  await getButton(page, "Send").click();

  await expect(page.getByText("Polite · 3 of 40 turns").last()).toBeVisible();
  await expect(page.getByText("No slips found")).toBeVisible();
  expect(await learner.callApi("GET", "/today")).toMatchObject({ streak: 1 });
});

test("a turn recorded offline comes back as a draft", async ({ page, context, learner }) => {
  await signIn(page, learner.email);
  await startFirstScenario(page);
  await context.setOffline(true);
  await recordClip(page, "konnichiwa.flac");
  await expect(
    page.getByText("You're offline — recording saved, will analyse when connected"),
  ).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByLabel("Your reply")).toHaveValue(/こんにちは/);
  await expect(page.getByText("Polite · 1 of 40 turns").last()).toBeVisible();
});
