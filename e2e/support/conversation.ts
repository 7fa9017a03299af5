import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { getButton } from "./lesson";

/** From any tab. The partner asks for the learner's name. */
export async function startFirstScenario(page: Page) {
  await page.getByRole("tab", { name: "Talk" }).click();
  await getButton(page, /^Nice to meet you/).click();
  await getButton(page, "Start talking").click();
  await page.getByText("Polite · 1 of 40 turns").last().waitFor();
}

export async function typeReply(page: Page, text: string) {
  if (await getButton(page, "Type instead").isVisible())
    await getButton(page, "Type instead").click();
  await page.getByLabel("Your reply").fill(text);
  await getButton(page, "Send").click();
}

/** Creates a session of the first scenario through the API, with `replies` already sent. */
export async function createConversation(learner, replies: string[]) {
  const id = randomUUID();
  await learner.callApi("POST", "/sessions", { id, scenario: "first-meeting" });
  for (const jp of replies)
    await learner.callApi("POST", `/sessions/${id}/turns`, { id: randomUUID(), jp });
  return id;
}
