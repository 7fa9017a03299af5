import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { searchCards } from "@/data/generated";
import { gradeOperation } from "@/data/operations/reviews";
import { gradeCard } from "@/stores/deck";
import { retryDelivery, startDelivery, stopDelivery } from "@/stores/outbox/delivery";
import { loadOutbox, useOutboxStore } from "@/stores/outbox/items";
import { queueWrite } from "@/stores/outbox/outbox";
import { loadConnection } from "@/stores/connection";
import { LESSON } from "@dev/api/course";
import { createId } from "@dev/api/fixtures";
import { defineRoute } from "@dev/api/inMemoryApi";
import { createReviewRoutes } from "@dev/api/reviews";
import { expectText, pressButtons } from "@dev/testing/actions";
import { createTestContext } from "@dev/testing/createTestContext";
import { renderApp } from "@dev/testing/renderApp";

import {
  BOOK,
  createCards,
  RAIN,
  renderDeck,
  STUDY_TAB,
  WATER,
} from "@/components/study/__tests__/renderDeck";

function listSentGrades(api) {
  return api.listRequests("POST", "/review/sync").flatMap(({ body }) => body.grades);
}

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
