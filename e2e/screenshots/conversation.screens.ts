import { randomUUID } from "node:crypto";

import { captureScreen } from "../support/capture";
import { startFirstScenario, typeReply } from "../support/conversation";
import { runCommand, signIn } from "../support/learner";
import { getButton, getFeedbackPanel, readScore } from "../support/lesson";
import { recordClip } from "../support/microphone";
import { test } from "../support/test";

const TURNS_ROUTE = "**/sessions/*/turns";

test("a role-play from the Talk tab to its summary", async ({ page, context, learner }) => {
  await signIn(page, learner.email);
  await page.getByRole("tab", { name: "Talk" }).click();
  await page.getByText("Role-play", { exact: true }).waitFor();
  await captureScreen(page, "talk-free");
  await getButton(page, /Locked$/)
    .first()
    .click();
  await captureScreen(page, "talk-scenario-locked");
  await page.keyboard.press("Escape");
  await getButton(page, "Summaries").click();
  await page.getByText("No summaries yet").waitFor();
  await captureScreen(page, "talk-history-empty");
  await getButton(page, "Choose a conversation").click();

  await startFirstScenario(page);
  await captureScreen(page, "conversation-opening");
  await getButton(page, /名前/).first().click();
  await getButton(page, "Add to deck").waitFor();
  await captureScreen(page, "conversation-lookup");
  await page.keyboard.press("Escape");
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await context.setOffline(true);
  await recordClip(page, "konnichiwa.flac");
  await page.getByText("recording saved").waitFor();
  await captureScreen(page, "conversation-offline");
  await context.setOffline(false);
  await page.getByText("We heard").waitFor();
  await captureScreen(page, "conversation-transcript");

  await typeReply(page, "Sam desu.");
  await page.getByText("3 of 40 turns").last().waitFor();
  await page.route(TURNS_ROUTE, (route) => route.abort());
  await typeReply(page, "カナダです。寒いでした。");
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "conversation-unsent");
  await page.unroute(TURNS_ROUTE);
  await getButton(page, "Retry").click();
  await page.getByText("5 of 40 turns").last().waitFor();
  await getButton(page, "Speak instead").click();
  await getButton(page, "Show translation").last().click();
  await captureScreen(page, "conversation-correction");

  await getButton(page, "End session").click();
  await captureScreen(page, "conversation-end");
  await getButton(page, "End and see summary").click();
  await page.getByText("Phrases to save").waitFor();
  await captureScreen(page, "conversation-summary");
  await getButton(page, /^Practise aloud/).click();
  await recordClip(page, "konnichiwa.flac");
  await readScore(page);
  await getButton(getFeedbackPanel(page), "Continue").click();
  await getButton(page, "Done").click();
  await getButton(page, "Summaries").click();
  await page.getByRole("heading", { name: "Past summaries" }).waitFor();
  await captureScreen(page, "talk-history");
});

test("free chat", async ({ page, learner }) => {
  await runCommand("entitlement", "grant", learner.email);
  await signIn(page, learner.email);
  await page.getByRole("tab", { name: "Talk" }).click();
  await getButton(page, "Change topic or style").click();
  await page.getByRole("radio", { name: "Casual" }).last().click();
  await captureScreen(page, "talk-topics");
  await getButton(page, "Done").click();
  await getButton(page, "Start chatting").click();
  await getButton(page, "Type instead").click();
  await page.getByLabel("Your reply").fill("sumimasen, mou ichido onegai shimasu");
  await captureScreen(page, "conversation-typing");
  await getButton(page, "Back").click();
  await captureScreen(page, "talk-subscriber");
});

test("a conversation after the subscription has ended", async ({ page, learner }) => {
  await runCommand("entitlement", "grant", learner.email);
  await learner.callApi("POST", "/sessions", { id: randomUUID(), scenario: "free_chat" });
  await runCommand("entitlement", "revoke", learner.email);
  await signIn(page, learner.email);
  await page.getByRole("tab", { name: "Talk" }).click();
  await getButton(page, /1 of 40 turns/)
    .last()
    .click();
  await page.getByText("Subscribe to carry on").waitFor();
  await captureScreen(page, "conversation-locked");
});
