import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { ACTIVE_ENTITLEMENT, createId } from "@dev/api/fixtures";
import { createErrorResponse, defineRoute } from "@dev/api/inMemoryApi";
import { createPhraseRoutes, createSavedPhrase } from "@dev/api/phrases";
import { enterText, pressButton } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

const SAVE_URL = "/saved-phrases/{saved_phrase_id}";
const MUM = createSavedPhrase(createId(1), { jp: "ハハ", meaning: "Mum" });
const DAD = createSavedPhrase(createId(2), { jp: "パパ", meaning: "Dad" });

function openCatalogue(routes = []) {
  return renderApp({ route: ["Phrasebook"], routes });
}

async function openSavedPhrases() {
  const routes = createPhraseRoutes([MUM, DAD]);
  const context = await renderApp({ route: ["Phrasebook", { tab: "saved" }], routes });
  await screen.findByText("Mum");
  return context;
}

async function openEditor(routes = []) {
  const context = await openCatalogue(routes);
  await pressButton("Add a phrase");
  return context;
}

async function findSavedBody(api) {
  await waitFor(() => expect(api.listRequests("PUT", SAVE_URL)).toHaveLength(1));
  return api.listRequests("PUT", SAVE_URL)[0].body;
}

describe("the catalogue", () => {
  it("filters by register", async () => {
    await openCatalogue();

    await pressButton("Style: any");
    await userEvent.press(screen.getByRole("radio", { name: /Casual/ }));

    expect(await screen.findByText("1 phrase")).toBeOnTheScreen();
  });

  it("shows a saved phrase under Saved", async () => {
    await openCatalogue();

    await pressButton("Save ありがとう。");
    await userEvent.press(await screen.findByRole("radio", { name: "Saved · 1" }));

    expect(
      await screen.findByRole("button", { name: /ありがとう。.*Thank you/ }),
    ).toBeOnTheScreen();
  });

  it("saves the register that is chosen in the sheet", async () => {
    const { api } = await openCatalogue();
    await pressButton(/Thank you.*Casual/);

    await userEvent.press(await screen.findByRole("radio", { name: /Polite/ }));
    await pressButton("Save phrase");

    expect(await findSavedBody(api)).toMatchObject({ phraseId: createId(702) });
  });

  it("locks the audio of a paid phrase for a free learner", async () => {
    await openCatalogue();

    expect(
      await screen.findByRole("button", { name: "Subscribe to hear おいしいです。" }),
    ).toBeOnTheScreen();
  });

  it("lets a subscriber say a phrase", async () => {
    await openCatalogue([defineRoute("GET", "/entitlement", () => ACTIVE_ENTITLEMENT)]);
    await pressButton(/It’s delicious/);

    await pressButton("Say it");

    expect(await screen.findByRole("button", { name: "Hold to speak" })).toBeOnTheScreen();
  });

  it("opens the entry of a tapped word", async () => {
    await openCatalogue();
    await pressButton(/Thank you.*Casual/);

    await pressButton("ありがとう。");

    expect(await screen.findByRole("button", { name: "Add to deck" })).toBeOnTheScreen();
  });
});

describe("saved phrases", () => {
  it("finds only ハハ among ハハ and パパ", async () => {
    await openSavedPhrases();

    await enterText("Search phrases", "ハハ");

    await waitFor(() => expect(screen.queryByText("Dad")).toBeNull());
    expect(screen.getByText("Mum")).toBeOnTheScreen();
  });

  it("restores a deleted phrase with Undo", async () => {
    const { api } = await openSavedPhrases();
    await pressButton(/Mum/);
    await pressButton("Delete phrase");
    expect(screen.queryByText("Mum")).toBeNull();

    await pressButton("Undo");

    expect(await screen.findByText("Mum")).toBeOnTheScreen();
    expect(await findSavedBody(api)).toMatchObject({ jp: "ハハ", createdAt: MUM.createdAt });
  });

  it("shows an offline edit at once and sends it on reconnecting", async () => {
    const { api, services } = await openSavedPhrases();
    await act(() => services.network.setConnection({ isOnline: false }));
    await pressButton("Edit ハハ");
    await enterText("Meaning", "Mother");

    await pressButton("Save");

    expect(await screen.findByRole("button", { name: /Mother/ })).toBeOnTheScreen();
    await act(() => services.network.setConnection({ isOnline: true }));
    expect(await findSavedBody(api)).toMatchObject({ jp: "ハハ", meaning: "Mother" });
  });
});

describe("the editor", () => {
  it("fills in the reading", async () => {
    await openEditor();

    await enterText("Japanese", "学校");

    expect(await screen.findByDisplayValue("がっこう")).toBeOnTheScreen();
  });

  it("saves a changed reading, converted from romaji", async () => {
    const { api } = await openEditor();
    await enterText("Japanese", "明日");
    await enterText("Reading", "asu");
    await enterText("Meaning", "Tomorrow");

    await pressButton("Save");

    expect(await findSavedBody(api)).toMatchObject({ jp: "明日", reading: "あす" });
  });

  it("keeps the form when the reading does not fit", async () => {
    const refusal = () => createErrorResponse(422, "invalid_input", "That reading doesn't fit.");
    await openEditor([defineRoute("POST", "/phrase-readings", refusal)]);
    await enterText("Japanese", "食べる");
    await enterText("Reading", "のむ");
    await enterText("Meaning", "Eat");

    await pressButton("Save");

    expect(await screen.findByText("That reading doesn't fit.")).toBeOnTheScreen();
  });

  it("refuses a phrase in English", async () => {
    await openEditor();
    await enterText("Japanese", "hello");

    await pressButton("Save");

    expect(await screen.findByText("Write the phrase in Japanese or romaji.")).toBeOnTheScreen();
  });

  it("asks before discarding typed text", async () => {
    await openEditor();
    await enterText("Meaning", "Tomorrow");

    await pressButton("Close");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});
