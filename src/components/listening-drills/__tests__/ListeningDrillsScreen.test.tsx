import { screen, waitFor } from "@testing-library/react-native";

import { ACTIVE_ENTITLEMENT } from "@dev/api/fixtures";
import { createErrorResponse, defineRoute } from "@dev/api/inMemoryApi";
import { createListeningRoutes } from "@dev/api/listening";
import { pressButtons } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

const SUBSCRIBED_ROUTE = defineRoute("GET", "/entitlement", () => ACTIVE_ENTITLEMENT);
const CORRECT_OPTION = /husband/;
const INCORRECT_OPTION = /sound/;

function renderDrills(params, ...extraRoutes) {
  const routes = [...createListeningRoutes(), SUBSCRIBED_ROUTE, ...extraRoutes];
  return renderApp({ routes, route: ["ListeningDrills", params] });
}

function listPlayedFiles(services) {
  return services.player.play.mock.calls.map(([uri]) => uri.replace("file:///audio/", ""));
}

function listRequestedDrills(api) {
  return api.listRequests("POST", "/listening/rounds").map(({ body }) => body.drill);
}

describe("Listening drills", () => {
  it("starts the drill that the learner picks", async () => {
    const { api } = await renderDrills();

    await pressButtons(/^Prices/);

    expect(await screen.findByText("How much is it?")).toBeOnTheScreen();
    expect(listRequestedDrills(api)).toEqual(["prices"]);
  });

  it("goes straight to the drill for an issue code", async () => {
    const { api } = await renderDrills({ issueCode: "geminate" });

    expect(await screen.findByText("1 of 2")).toBeOnTheScreen();
    expect(listRequestedDrills(api)).toEqual(["geminate"]);
  });

  it("lists the drills for an issue code that has none", async () => {
    await renderDrills({ issueCode: "particle" });

    expect(await screen.findByRole("button", { name: /^Long vowels/ })).toBeOnTheScreen();
  });

  it("plays the chosen and then the right option after a miss", async () => {
    const { services } = await renderDrills({ issueCode: "geminate" });
    await waitFor(() => expect(listPlayedFiles(services)).toEqual(["husband.m4a"]));

    await pressButtons(INCORRECT_OPTION);

    await waitFor(() =>
      expect(listPlayedFiles(services).slice(1)).toEqual(["sound.m4a", "husband.m4a"]),
    );
  });

  it("scores the first answer, whichever option is replayed", async () => {
    await renderDrills({ issueCode: "geminate" });

    await pressButtons(INCORRECT_OPTION, CORRECT_OPTION, "Continue", CORRECT_OPTION, "Continue");

    expect(await screen.findByText("1 of 2 heard right.")).toBeOnTheScreen();
  });

  it("draws new questions for another round", async () => {
    const { api } = await renderDrills({ issueCode: "geminate" });

    await pressButtons(CORRECT_OPTION, "Continue", CORRECT_OPTION, "Continue", "Another round");

    expect(await screen.findByText("1 of 2")).toBeOnTheScreen();
    expect(listRequestedDrills(api)).toEqual(["geminate", "geminate"]);
  });

  it("counts an answer towards practice minutes", async () => {
    const { api } = await renderDrills({ issueCode: "geminate" });

    await pressButtons(CORRECT_OPTION);

    await waitFor(() =>
      expect(api.listRequests("POST", "/practice-events")[0].body.events).toMatchObject([
        { eventType: "listening" },
      ]),
    );
  });

  it("offers the plans to a free learner instead of a round", async () => {
    const { api } = await renderApp({ route: ["ListeningDrills", { issueCode: "geminate" }] });

    expect(await screen.findByRole("button", { name: "See plans" })).toBeOnTheScreen();
    expect(listRequestedDrills(api)).toEqual([]);
  });

  it("offers Retry when a round fails to load", async () => {
    const failingRoute = defineRoute("POST", "/listening/rounds", () =>
      createErrorResponse(500, "internal", "Something went wrong."),
    );
    await renderDrills({ issueCode: "geminate" }, failingRoute);

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });
});
