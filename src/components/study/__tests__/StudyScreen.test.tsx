import { screen } from "@testing-library/react-native";

import { createLine } from "@dev/api/fixtures";
import { createErrorResponse, defineRoute } from "@dev/api/inMemoryApi";
import { expectText, pressButtons } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

import { BOOK, createCards, renderDeck, STUDY_TAB, WATER } from "./renderDeck";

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
