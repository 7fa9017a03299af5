import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { searchCards } from "@/data/generated";
import { gradeOperation } from "@/data/operations/reviews";
import { gradeCard } from "@/stores/deck";
import { retryDelivery, startDelivery, stopDelivery } from "@/stores/outbox/delivery";
import { loadOutbox, useOutboxStore } from "@/stores/outbox/items";
import { queueWrite } from "@/stores/outbox/outbox";
import { loadConnection } from "@/stores/connection";
import { LESSON } from "@dev/api/course";
import { createId, createLine } from "@dev/api/fixtures";
import { createErrorResponse, defineRoute } from "@dev/api/inMemoryApi";
import { createCard, createReviewRoutes } from "@dev/api/reviews";
import { createTestContext } from "@dev/testing/createTestContext";
import { renderApp } from "@dev/testing/renderApp";

const WATER = createCard(
  1,
  { word: "水", reading: "みず", meaning: "water" },
  { example: createLine("水をください。", "Water, please.") },
);
const BOOK = createCard(2, { word: "本", reading: "ほん", meaning: "book" });
const RAIN = createCard(3, { word: "雨", reading: "あめ", meaning: "rain" });
const STUDY_TAB = ["Tabs", { screen: "Study" }];

function createCards(length) {
  return Array.from({ length }, (_, index) =>
    createCard(index, { word: "水", reading: "みず", meaning: "water" }),
  );
}

function renderDeck(cards, route) {
  return renderApp({ routes: createReviewRoutes(cards), route });
}

async function pressButtons(...names) {
  for (const name of names) await userEvent.press(await screen.findByRole("button", { name }));
}

function listSentGrades(api) {
  return api.listRequests("POST", "/review/sync").flatMap(({ body }) => body.grades);
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe("Study", () => {
  it("previews the due words in romaji for a beginner", async () => {
    await renderDeck([{ ...WATER, line: createLine("水", "water", "mizu") }], STUDY_TAB);

    await expectText("mizu");
  });

  it("shows 0 due on Today for a new learner", async () => {
    await renderApp();

    expect(await screen.findByRole("button", { name: "Review, 0 due" })).toBeOnTheScreen();
  });

  it("counts a backlog that is longer than the stored due list", async () => {
    const { api } = await renderDeck(createCards(320), STUDY_TAB);

    await expectText("320 words due");
    const offsets = api.listRequests("GET", "/review/due").map(({ query }) => query.offset);
    expect(offsets).toEqual(["0", "100", "200"]);
  });

  it("says when the next words are due once the review is done", async () => {
    await renderDeck([WATER], STUDY_TAB);

    await pressButtons("Start review", "Show answer", "Easy, 4 days", "Done");

    await expectText("Your next word is due in 4 days.");
  });

  it("offers Retry when the due list fails to load", async () => {
    const route = defineRoute("GET", "/review/due", () =>
      createErrorResponse(503, "unavailable", "Down."),
    );
    await renderApp({ routes: [route], route: STUDY_TAB });

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  it("hides Reading under three items", async () => {
    await renderDeck([WATER, BOOK], ["Drills", {}]);

    await expectText("Matching");
    expect(screen.queryByText("Reading")).toBeNull();
  });
});

describe("flashcards", () => {
  const route = ["Drill", { mode: "flashcards" }];

  it("shows the example and the kanji on the back", async () => {
    await renderDeck([WATER], route);

    await pressButtons("Show answer");

    await expectText("Water, please.");
    await expectText("スイ・みず");
  });

  it("never sends an undone grade", async () => {
    const { api } = await renderDeck([WATER, BOOK], route);

    await pressButtons("Show answer", "Again, 1 day", "Undo", "Easy, 4 days");
    await pressButtons("Show answer", "Good, 1 day");

    await waitFor(() =>
      expect(listSentGrades(api).map(({ grade }) => grade)).toEqual(["easy", "good"]),
    );
  });

  it("sends the held grade when the drill is closed early", async () => {
    const { api } = await renderDeck([WATER, BOOK], route);

    await pressButtons("Show answer", "Hard, 1 day", "Close");

    await waitFor(() => expect(listSentGrades(api)).toMatchObject([{ cardId: WATER.id }]));
  });

  it("lowers the due count at once while offline", async () => {
    const { services } = await renderDeck([WATER, BOOK], STUDY_TAB);
    await expectText("2 words due");
    await act(() => services.network.setConnection({ isOnline: false }));

    await pressButtons("Start review", "Show answer", "Good, 1 day", "Close");

    await expectText("1 word due");
    await expectText("You’re offline. 1 review will sync later.");
  });

  it("counts a card that comes due again before its grade has synced", async () => {
    const { services } = await renderDeck([WATER, BOOK], STUDY_TAB);
    await expectText("2 words due");
    await act(() => services.network.setConnection({ isOnline: false }));
    const gradedAt = new Date(Date.now() - 2 * 86_400_000).toISOString();

    for (const [index, { id }] of [WATER, BOOK].entries()) {
      const grade = { id: createId(index), cardId: id, grade: "good", gradedAt };
      await act(() => queueWrite(gradeOperation, grade));
    }

    await expectText("They’ll load once you sync.");
  });

  it("gives a beginner a kanji's readings in romaji", async () => {
    await renderDeck([WATER], route);

    await pressButtons("Show answer");

    await expectText("sui, mizu");
  });

  it("repeats a lesson's missed word without grading it", async () => {
    const { api } = await renderDeck([], ["Drill", { mode: "flashcards", lessonId: LESSON.id }]);

    await pressButtons("Show answer", "Not yet", "Show answer", "Got it");

    await expectText("0 of 1 right first time.");
    expect(listSentGrades(api)).toEqual([]);
  });

  it("opens speaking practice for a free lesson's word", async () => {
    await renderDeck([{ ...WATER, lessonId: LESSON.id }], route);

    await pressButtons("Show answer", "Say it");

    expect(await screen.findByRole("progressbar", { name: "Step 1 of 1" })).toBeOnTheScreen();
  });

  it("applies 300 offline grades once across a restart and a lost reply", async () => {
    const cards = createCards(300);
    const routes = createReviewRoutes(cards);
    const syncRoute = routes.find(({ url }) => url === "/review/sync");
    const handleSync = jest.fn(syncRoute.handle).mockImplementationOnce((request) => {
      syncRoute.handle(request);
      throw new TypeError("fetch failed");
    });
    await createTestContext({
      routes: [...routes, { ...syncRoute, handle: handleSync }],
    });
    await loadOutbox();
    for (const { id } of cards) gradeCard(id, "good");
    await new Promise(setImmediate);
    useOutboxStore.setState({ items: [] });

    await Promise.all([loadOutbox(), loadConnection()]);
    startDelivery();
    await waitFor(() => expect(useOutboxStore.getState().deliveryError).not.toBeNull());
    retryDelivery();
    await waitFor(() => expect(useOutboxStore.getState().items).toEqual([]));
    stopDelivery();

    const { items } = await searchCards({ body: {} });
    expect(handleSync).toHaveBeenCalledTimes(2);
    expect(items.map(({ reps }) => reps)).toEqual(Array(300).fill(1));
  });
});

describe("matching", () => {
  it("lists a mismatched word in the summary", async () => {
    await renderDeck([WATER, BOOK], ["Drill", { mode: "matching" }]);

    for (const name of ["水", "book", "water", "水", "本", "book"]) {
      await userEvent.press(await screen.findByRole("checkbox", { name }));
    }

    await expectText("1 of 2 right first time.");
    await expectText("水（みず）");
  });
});

describe("reading", () => {
  it("asks the questions of a lesson's passage", async () => {
    const vocabulary = [1, 2, 3].map(() => LESSON.vocabulary[0]);
    await renderApp({
      routes: [defineRoute("GET", "/lessons/{lesson_id}", () => ({ ...LESSON, vocabulary }))],
      route: ["Drill", { mode: "reading", lessonId: LESSON.id }],
    });

    await pressButtons("Water", "Continue");

    await expectText("1 of 1 right first time.");
  });

  it("covers due cards with and without an example", async () => {
    await renderDeck([WATER, BOOK, RAIN], ["Drill", { mode: "reading" }]);

    await pressButtons("book", "Continue", "book", "Continue", "book", "Continue");

    await expectText("1 of 3 right first time.");
  });
});

describe("fill in the blank", () => {
  async function submitAnswer(text) {
    await renderDeck([WATER, BOOK], ["Drill", { mode: "fillIn" }]);
    await userEvent.paste(await screen.findByLabelText("The word for “water”"), text);
    await pressButtons("Check");
  }

  it("accepts romaji and skips the card without an example", async () => {
    await submitAnswer("mizu");

    await pressButtons("Continue");

    await expectText("1 of 1 right first time.");
  });

  it("says so when only a vowel's length is wrong", async () => {
    await submitAnswer("mizuu");

    await expectText("Nearly, but count the beats. It’s");
  });

  it("shows the word after a wrong answer", async () => {
    await submitAnswer("ほん");

    expect(screen.getByText("Not quite. The answer is").parent).toHaveTextContent(/is水$/);
  });
});

describe("My deck", () => {
  it("shows when each card is due", async () => {
    const dueAt = new Date(Date.now() + 3 * 86_400_000).toISOString();
    await renderDeck([WATER, { ...BOOK, reps: 2, dueAt }], ["Deck"]);

    await expectText("Due now");
    await expectText("Due in 3 days");
  });

  it("shows the cached due cards while its first page loads", async () => {
    const pendingSearch = defineRoute("POST", "/review/cards/search", () => new Promise(() => {}));

    await renderApp({ routes: [...createReviewRoutes([WATER]), pendingSearch], route: ["Deck"] });

    await expectText("水（みず）");
  });

  it.each([true, false])("searches the cards when isOnline is %s", async (isOnline) => {
    const { services } = await renderDeck([WATER, BOOK], ["Deck"]);
    await expectText("水（みず）");
    await act(() => services.network.setConnection({ isOnline }));

    await userEvent.paste(screen.getByLabelText("Search your deck"), "book");

    await waitFor(() => expect(screen.queryByText("水（みず）")).toBeNull());
    await expectText("本（ほん）");
  });

  it("removes a card after confirmation", async () => {
    const { api } = await renderDeck([WATER], ["Deck"]);

    await pressButtons(/水（みず）/, "Remove from deck", "Remove");

    await expectText("Your deck is empty");
    await waitFor(() =>
      expect(api.listRequests("DELETE", "/review/cards/{card_id}")).toHaveLength(1),
    );
  });
});
