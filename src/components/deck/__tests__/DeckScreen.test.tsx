import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { defineRoute } from "@dev/api/inMemoryApi";
import { createReviewRoutes } from "@dev/api/reviews";
import { expectText, pressButtons } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

import { BOOK, renderDeck, WATER } from "@/components/study/__tests__/renderDeck";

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
