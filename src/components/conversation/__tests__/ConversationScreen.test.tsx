import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { createConversationRoutes, createTurn, SESSION } from "@dev/api/conversations";
import { ATTEMPT } from "@dev/api/course";
import { ACTIVE_ENTITLEMENT, createId, TIMESTAMP } from "@dev/api/fixtures";
import { createErrorResponse, defineRoute } from "@dev/api/inMemoryApi";
import { renderApp } from "@dev/testing/renderApp";

import { convertTurnText } from "../turnText";

const TURNS_URL = "/sessions/{session_id}/turns";
const OFFLINE_MESSAGE = "You're offline — recording saved, will analyse when connected";
const SUBSCRIPTION_ROUTE = defineRoute("GET", "/entitlement", () => ACTIVE_ENTITLEMENT);
const BUSY_ROUTE = defineRoute("POST", TURNS_URL, () =>
  createErrorResponse(429, "feedback_busy", "Feedback busy, try again shortly"),
);

function createTranscriptRoute(transcript) {
  return defineRoute("POST", "/attempts", ({ body }) => ({ ...ATTEMPT, id: body.id, transcript }));
}

function renderConversation({ session = {}, routes = [], prepare = undefined } = {}) {
  return renderApp({
    route: ["Conversation", { sessionId: SESSION.id }],
    routes: [...createConversationRoutes({ ...SESSION, ...session }), ...routes],
    prepare,
  });
}

function renderTalkTab(...routes) {
  return renderApp({
    route: ["Tabs", { screen: "Talk" }],
    routes: [...createConversationRoutes(), ...routes],
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

async function typeReply(text) {
  await pressButton("Type instead");
  await fireEvent.changeText(screen.getByLabelText("Your reply"), text);
}

async function recordReply() {
  const button = await screen.findByRole("button", { name: "Hold to speak" });
  await fireEvent(button, "pressIn");
  await screen.findByText(/Release to/);
  await fireEvent(button, "pressOut");
}

it.each([
  ["watashi wa gakusei desu.", "わたしはがくせいです。"],
  ["Sam desu", "Samです"],
  ["watashi wa Alex desu", "わたしはAlexです"],
  ["Sam wa gakusei desu", "Samはがくせいです"],
  ["Nguyen Van An to moushimasu", "Nguyen Van Anともうします"],
  ["chocolate ga suki desu", "chocolateがすきです"],
  ["What does desu mean?", "What does desu mean?"],
  ["José desu", "Joséです"],
  ["N3 o ukemasu", "N3をうけます"],
  ["satou-san no shumi wa?", "さとうさんのしゅみは？"],
  ["WiFiのパスワード", "WiFiのパスワード"],
  ["Netflixが好きです", "Netflixが好きです"],
  ["I like sushi", "I like sushi"],
  ["Thank you", "Thank you"],
  ["　にほん ", "にほん"],
])("sends %j as %j", (input, expected) => {
  expect(convertTurnText(input)).toBe(expected);
});

describe("the Talk tab", () => {
  it("starts a free scenario", async () => {
    await renderTalkTab();
    await pressButton(/Nice to meet you/);

    await pressButton("Start talking");

    expect(await screen.findByText("お名前は？")).toBeOnTheScreen();
  });

  it("offers a subscription instead of starting a locked scenario", async () => {
    await renderTalkTab();

    await pressButton(/Weekend plans/);

    expect(screen.getByRole("button", { name: "Unlock with a subscription" })).toBeOnTheScreen();
  });

  it("starts free chat with the chosen topic", async () => {
    const { api } = await renderTalkTab(SUBSCRIPTION_ROUTE);
    await pressButton("Change topic or style");
    await userEvent.press(screen.getByRole("radio", { name: "Music" }));
    await pressButton("Done");

    await pressButton("Start chatting");

    await screen.findByText("お名前は？");
    expect(api.listRequests("POST", "/sessions")[0].body).toMatchObject({
      scenario: "free_chat",
      topic: "music",
      register: "polite",
    });
  });
});

it("plays the partner's turn automatically", async () => {
  const { services } = await renderConversation();

  await waitFor(() => expect(services.player.play).toHaveBeenCalledTimes(1));

  expect(services.player.play.mock.calls[0][0]).toBe("file:///audio/reply.m4a");
});

it("plays a reply that has the same audio as the previous one", async () => {
  const { services } = await renderConversation();
  await typeReply("もう一度");

  await pressButton("Send");

  await waitFor(() => expect(services.player.play).toHaveBeenCalledTimes(2));
});

it("stays silent when autoplay is off", async () => {
  const { services } = await renderConversation({
    prepare: () => AsyncStorage.setItem("preferences", '{"isAutoplayEnabled":false}'),
  });
  await typeReply("はい");

  await pressButton("Send");

  await screen.findByText("いいですね。");
  expect(services.player.play).not.toHaveBeenCalled();
});

it("requests the translation when it is first shown", async () => {
  await renderConversation();

  await pressButton("Show translation");

  expect(await screen.findByText("What's your name?")).toBeOnTheScreen();
});

it("opens the dictionary from the hints", async () => {
  await renderConversation();
  await pressButton("Show hints");

  await pressButton("Look up a word");

  expect(await screen.findByLabelText("Search the dictionary")).toBeOnTheScreen();
});

it("puts a tapped hint in the reply", async () => {
  await renderConversation();
  await pressButton("Show hints");

  await userEvent.press(screen.getByText("I'm Sam."));

  expect(screen.getByLabelText("Your reply")).toHaveDisplayValue("サムです。");
});

it("shows a correction under the learner's turn", async () => {
  await renderConversation();
  await typeReply("楽しいでした");

  await pressButton("Send");

  expect(await screen.findByLabelText(/Instead of 楽しいでした, say 楽しかったです/)).toBeVisible();
});

it("gives a beginner the correction in romaji, word by word", async () => {
  await renderConversation();
  await typeReply("楽しいでした");

  await pressButton("Send");

  expect(await screen.findByText(/\(tanoshikatta desu\)/)).toBeVisible();
});

it("keeps an IME's composition past the limit, and disables Send", async () => {
  const text = `${"あ".repeat(298)}にほん`;
  await renderConversation();

  await typeReply(text);

  expect(screen.getByLabelText("Your reply")).toHaveDisplayValue(text);
  expect(screen.getByLabelText("Your reply")).not.toHaveProp("maxLength");
  expect(screen.getByText("Too long to send · 301 / 300")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("counts code points, not UTF-16 units", async () => {
  await renderConversation();

  await typeReply("𠮟".repeat(300));

  expect(screen.getByRole("button", { name: "Send" })).toBeEnabled();
});

it("keeps a turn that the partner was too busy for, and retries it with the same id", async () => {
  const { api } = await renderConversation({ routes: [BUSY_ROUTE] });
  await typeReply("はい");
  await pressButton("Send");
  await screen.findByText("Feedback busy, try again shortly");
  api.addRoutes(...createConversationRoutes(SESSION));

  await pressButton("Retry");

  await screen.findByText("いいですね。");
  const [firstRequest, secondRequest] = api.listRequests("POST", TURNS_URL);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it("restores an unsent turn after a restart", async () => {
  const unsentTurn = { id: createId(700), jp: "はい", attemptId: null };
  const drafts = { [SESSION.id]: { text: "", attemptId: null, unsentTurn } };
  await renderConversation({
    prepare: () => AsyncStorage.setItem("conversationDrafts", JSON.stringify(drafts)),
  });

  await pressButton("Edit");

  expect(screen.getByLabelText("Your reply")).toHaveDisplayValue("はい");
});

it("sends an edited transcript with its recording", async () => {
  const { api } = await renderConversation({ routes: [createTranscriptRoute("さむです")] });
  await recordReply();
  await fireEvent.changeText(await screen.findByDisplayValue("さむです"), "サムです");

  await pressButton("Send");

  await screen.findByText("いいですね。");
  expect(api.listRequests("POST", TURNS_URL)[0].body).toMatchObject({
    jp: "サムです",
    attemptId: api.listRequests("POST", "/attempts")[0].body.id,
  });
});

it("turns a recording made offline into a draft once connected", async () => {
  const { services } = await renderConversation({ routes: [createTranscriptRoute("はい")] });
  await screen.findByText("お名前は？");
  await act(() => services.network.setConnection({ isOnline: false }));
  await recordReply();
  await screen.findByText(OFFLINE_MESSAGE);

  await act(() => services.network.setConnection({ isOnline: true }));

  expect(await screen.findByDisplayValue("はい")).toBeOnTheScreen();
});

it("asks for another try when the recording has no speech", async () => {
  await renderConversation({ routes: [createTranscriptRoute("")] });

  await recordReply();

  expect(await screen.findByText("We didn't hear you")).toBeOnTheScreen();
});

it("offers typing and the system settings when the microphone is denied", async () => {
  await renderConversation({
    prepare: ({ services }) => services.recorder.getPermission.mockResolvedValue("denied"),
  });

  expect(await screen.findByRole("button", { name: /Open settings/ })).toBeOnTheScreen();
  expect(screen.getByLabelText("Your reply")).toBeOnTheScreen();
});

it("locks replies in a paid conversation without a subscription", async () => {
  await renderConversation({ session: { requiresSubscription: true } });

  expect(await screen.findByRole("button", { name: "See plans" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Hold to speak" })).not.toBeOnTheScreen();
});

it("shows the summary after End", async () => {
  const turns = ["お名前は？", "サムです", "いいですね。"].map((jp, index) =>
    createTurn(index, jp),
  );
  await renderConversation({ session: { turns, turnCount: 3 } });
  await pressButton("End session");

  await pressButton("End and see summary");

  expect(await screen.findByText("カナダから来ました。")).toBeOnTheScreen();
});

it("practises a correction without marking it as a spoken turn", async () => {
  const { api } = await renderConversation({ session: { state: "ended", endedAt: TIMESTAMP } });
  await pressButton("Practise aloud: 楽しかったです");

  await recordReply();

  await waitFor(() => expect(api.listRequests("POST", "/attempts")).toHaveLength(1));
  const { targetText, sessionId } = api.listRequests("POST", "/attempts")[0].body;
  expect([targetText, sessionId]).toEqual(["楽しかったです", undefined]);
});
