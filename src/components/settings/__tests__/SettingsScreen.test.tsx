import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { useOutboxStore } from "@/stores/outbox/items";
import { ACCOUNT, createId, PROFILE, SIGN_IN } from "@dev/api/fixtures";
import { defineRoute } from "@dev/api/inMemoryApi";
import { enterText, pressButton } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

import { defineUnauthorisedRoute, logIn, renderWithQueuedRecording } from "./accountActions";

describe("the profile", () => {
  it("saves a new daily goal", async () => {
    const { api } = await renderApp({ route: ["Settings"] });
    await pressButton(/Daily goal/);

    await userEvent.press(await screen.findByRole("radio", { name: /20 minutes/ }));

    await waitFor(() =>
      expect(api.listRequests("PUT", "/profile")[0]?.body).toMatchObject({ dailyGoalMin: 20 }),
    );
  });

  it("refuses a name of 51 characters", async () => {
    const { api } = await renderApp({ route: ["Settings"] });
    await pressButton(/Name/);
    await enterText("What should we call you?", "a".repeat(51));

    await pressButton("Save");

    expect(screen.getByText("Use at most 50 characters.")).toBeOnTheScreen();
    expect(api.listRequests("PUT", "/profile")).toEqual([]);
  });
});

describe("the reminder", () => {
  const routes = [defineRoute("GET", "/profile", () => ({ ...PROFILE, reminderTime: "19:00" }))];

  it("follows a change of time", async () => {
    const { services } = await renderApp({ route: ["Settings"], routes });

    await enterText("Reminder time", "07:30");

    await waitFor(() => expect(services.reminders.schedule).toHaveBeenLastCalledWith("07:30"));
  });

  it("is cancelled when turned off", async () => {
    const { services } = await renderApp({ route: ["Settings"], routes });

    await fireEvent(await screen.findByLabelText("Daily reminder"), "valueChange", false);

    await waitFor(() => expect(services.reminders.cancel).toHaveBeenCalledTimes(1));
  });

  it("stays off when notifications are refused", async () => {
    const { services } = await renderApp({ route: ["Settings"] });
    services.reminders.requestPermission.mockResolvedValue(false);

    await fireEvent(await screen.findByLabelText("Daily reminder"), "valueChange", true);

    expect(await screen.findByText("Notifications are off for Hanaseba.")).toBeOnTheScreen();
    expect(services.reminders.schedule).not.toHaveBeenCalled();
  });

  it("opens Today when tapped", async () => {
    const { services } = await renderApp({ route: ["Settings"], routes });
    await screen.findByLabelText("Daily reminder");
    const [listener] = services.reminders.subscribe.mock.lastCall;

    await act(listener);

    expect(await screen.findByRole("tab", { name: "Today", selected: true })).toBeOnTheScreen();
    expect(screen.queryByLabelText("Daily reminder")).toBeNull();
  });

  it("is cancelled when the server ends the session", async () => {
    const { services } = await renderApp({
      route: ["Settings"],
      routes: [
        ...routes,
        defineUnauthorisedRoute("GET", "/account/export"),
        defineUnauthorisedRoute("POST", "/auth/refresh"),
      ],
    });

    await pressButton(/Export my data/);

    await waitFor(() => expect(services.reminders.cancel).toHaveBeenCalledTimes(1));
  });

  it("is cancelled on sign-out", async () => {
    const { services } = await renderApp({ route: ["Settings"], routes });
    await pressButton(/Sign out/);

    await pressButton("Yes, sign out");

    await waitFor(() => expect(services.reminders.cancel).toHaveBeenCalledTimes(1));
  });
});

describe("signing out with queued work", () => {
  it("warns first, and keeps the work if the learner stays", async () => {
    await renderWithQueuedRecording("Settings");
    await pressButton(/Sign out/);
    expect(screen.getByText("Some work hasn’t synced")).toBeOnTheScreen();

    await pressButton("Stay signed in");

    expect(useOutboxStore.getState().items).toHaveLength(1);
  });

  it("sends none of it for the next learner", async () => {
    const account = { ...ACCOUNT, id: createId(9) };
    const { api, services } = await renderWithQueuedRecording("Settings", [
      defineRoute("POST", "/auth/login", () => ({ ...SIGN_IN, account, accessToken: "next" })),
    ]);
    await pressButton(/Sign out/);
    await pressButton("Erase it and sign out");

    await logIn();
    await screen.findByRole("tab", { name: "Today" });

    const uploadTokens = api.listRequests("POST", "/media").map(({ accessToken }) => accessToken);
    expect(uploadTokens).not.toContain("next");
    expect(useOutboxStore.getState().items).toEqual([]);
    expect([...services.documents.files.keys()].join()).not.toContain("recordings/");
  });
});
