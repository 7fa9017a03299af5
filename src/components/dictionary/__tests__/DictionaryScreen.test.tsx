import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { createErrorResponse, defineRoute } from "@dev/api/inMemoryApi";
import { pressButton } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

const SEARCH_URL = "/dictionary/search";

function openDictionary(...routes) {
  return renderApp({ route: ["Dictionary", { query: "eat" }], routes });
}

it("adds an entry to the deck", async () => {
  const { api } = await openDictionary();
  await pressButton(/^食べる/);

  await pressButton("Add to deck");

  await waitFor(() =>
    expect(api.listRequests("PUT", "/review/cards/{card_id}")).toMatchObject([
      { body: { word: "食べる", reading: "たべる", meaning: "to eat" } },
    ]),
  );
});

it("says that the dictionary is not imported yet", async () => {
  await openDictionary(defineRoute("POST", SEARCH_URL, () => ({ isImported: false, matches: [] })));

  expect(await screen.findByText("The dictionary is getting ready")).toBeOnTheScreen();
});

it("offers Retry when the search fails", async () => {
  await openDictionary(
    defineRoute("POST", SEARCH_URL, () => createErrorResponse(500, "internal", "Oops.")),
  );

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("does not show the previous results for a search made offline", async () => {
  const { services } = await openDictionary();
  await screen.findByText("to eat");
  await act(() => services.network.setConnection({ isOnline: false }));

  await userEvent.paste(screen.getByLabelText("Search the dictionary"), "water");

  expect(await screen.findByText(/The dictionary needs a connection/)).toBeOnTheScreen();
});

it("names the limit of a search that is too long", async () => {
  await openDictionary();

  await userEvent.paste(await screen.findByLabelText("Search the dictionary"), "あ".repeat(101));

  expect(screen.getByText("Search for at most 100 characters.")).toBeOnTheScreen();
});
