import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { INSIGHTS } from "@dev/api/account";
import { createId } from "@dev/api/fixtures";
import { createErrorResponse, defineRoute } from "@dev/api/inMemoryApi";
import { holdRecordButton, pressButton } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

const INSIGHTS_ROUTE = defineRoute("GET", "/insights", () => INSIGHTS);

describe("Progress", () => {
  const route = ["Tabs", { screen: "Progress" }];

  it("invites a new learner to start", async () => {
    await renderApp({ route });

    expect(await screen.findByText("Watch your Japanese grow")).toBeOnTheScreen();
  });

  it("has a text alternative for each chart", async () => {
    await renderApp({ route, routes: [INSIGHTS_ROUTE] });

    expect(await screen.findByLabelText("Week of 4 January: 50 minutes")).toBeOnTheScreen();
    expect(screen.getByLabelText("Eating out: 82 out of 100")).toBeOnTheScreen();
  });

  it("switches the weekly chart to lessons", async () => {
    await renderApp({ route, routes: [INSIGHTS_ROUTE] });

    await userEvent.press(await screen.findByRole("radio", { name: "Lessons" }));

    expect(screen.getByLabelText("Week of 4 January: 1 lesson")).toBeOnTheScreen();
  });

  it("asks for a round on the chosen issue", async () => {
    const { api } = await renderApp({ route, routes: [INSIGHTS_ROUTE] });

    await pressButton("Practise: The small っ");

    expect(await screen.findByText("Hold a silent beat.")).toBeOnTheScreen();
    expect(api.listRequests("POST", "/insights/round")[0].body).toEqual({ issueCode: "geminate" });
  });
});

describe("the weak-spot round", () => {
  it("starts from Today's card and sends each sentence with its lesson", async () => {
    const { api } = await renderApp({ routes: [INSIGHTS_ROUTE] });
    await pressButton(/Work on the small っ/);
    await pressButton("Say 2 sentences");

    await holdRecordButton();

    await waitFor(() =>
      expect(api.listRequests("POST", "/attempts")[0]?.body).toMatchObject({
        targetText: "待って。",
        lessonId: createId(71),
      }),
    );
  });

  it("offers the plans when the round needs a subscription", async () => {
    const roundRoute = defineRoute("POST", "/insights/round", () =>
      createErrorResponse(402, "subscription_required", "Subscribe."),
    );
    await renderApp({ route: ["WeakSpot", {}], routes: [roundRoute] });

    expect(await screen.findByRole("button", { name: "See plans" })).toBeOnTheScreen();
  });
});
