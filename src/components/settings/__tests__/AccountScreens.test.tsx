import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { submitRecording, submitTypedAnswer } from "@/stores/attempts";
import { useOutboxStore } from "@/stores/outbox/items";
import { INSIGHTS } from "@dev/api/account";
import { ACCOUNT, createId, PROFILE, SIGN_IN } from "@dev/api/fixtures";
import { createErrorResponse, defineRoute } from "@dev/api/inMemoryApi";
import { enterText, holdRecordButton, pressButton } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

const INSIGHTS_ROUTE = defineRoute("GET", "/insights", () => INSIGHTS);

async function logIn() {
  await pressButton("I already have an account");
  await enterText("E-mail", "kim@example.com");
  await enterText("Password", "correct horse");
  await pressButton("Sign in");
}

/** Leaves a recording in the outbox: the upload route is unavailable. */
async function renderWithQueuedRecording(route, routes = []) {
  const uploadRoute = defineRoute("POST", "/media", () =>
    createErrorResponse(503, "unavailable", "Try later."),
  );
  const context = await renderApp({ route: [route], routes: [uploadRoute, ...routes] });
  await act(() => submitRecording({ targetText: "はい" }, "file:///recording.m4a"));
  return context;
}

function defineUnauthorisedRoute(method, path, code = "unauthenticated", message = "Sign in.") {
  return defineRoute(method, path, () => createErrorResponse(401, code, message));
}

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

describe("the password", () => {
  async function submitNewPassword() {
    await enterText("New password", "a new passphrase");
    await pressButton("Save password");
  }

  it("shows a wrong current password beside its field", async () => {
    await renderApp({ route: ["Password"] });
    await submitNewPassword();
    await enterText("Current password", "wrong horse");

    await pressButton("Confirm and save");

    expect(await screen.findByText("That password isn't right.")).toBeOnTheScreen();
  });

  it("can be changed with a mailed code", async () => {
    const { api } = await renderApp({ route: ["Password"] });
    await submitNewPassword();
    await pressButton("E-mail me a code");
    await enterText("Code", "123456");

    await pressButton("Confirm and save");

    await screen.findByText("Your new password is saved.");
    expect(api.listRequests("PUT", "/account/password").at(-1).body).toEqual({
      code: "123456",
      newPassword: "a new passphrase",
    });
  });

  it("is offered on Today after a sign-in cleared it, until one is set", async () => {
    const account = { ...ACCOUNT, hasPassword: false };
    const routes = [
      defineRoute("POST", "/auth/login", () => ({ ...SIGN_IN, account, wasPasswordCleared: true })),
      defineRoute("PUT", "/account/password", () => {}),
    ];
    await renderApp({ isSignedIn: false, routes });
    await logIn();
    await pressButton("Set a password");

    await submitNewPassword();

    await screen.findByText("Your new password is saved.");
    expect(screen.queryByText("Choose a new password?")).toBeNull();
  });
});

describe("the learner's data", () => {
  it("shares the export as a file", async () => {
    const { services } = await renderApp({ route: ["Settings"] });

    await pressButton(/Export my data/);

    await waitFor(() => expect(services.sharing.shareJsonFile).toHaveBeenCalledTimes(1));
    const path = services.sharing.shareJsonFile.mock.calls[0][0].replace("file:///", "");
    expect(await services.cache.files.get(path).text()).toBe('{"savedPhrases":[]}');
  });

  it("deletes queued recordings with the others, and keeps typed answers", async () => {
    await renderWithQueuedRecording("Settings");
    const typedId = await act(() => submitTypedAnswer({ targetText: "はい" }, "はい"));
    await pressButton(/Delete my recordings/);

    await pressButton("Delete recordings");

    await screen.findByText("Your recordings have been deleted.");
    expect(useOutboxStore.getState().items.map(({ id }) => id)).toEqual([typedId]);
  });

  it("erases the queue and the tokens with the account", async () => {
    const { services } = await renderWithQueuedRecording("DeleteAccount");
    await pressButton("Delete my account");
    await enterText("Current password", "correct horse");

    await pressButton("Delete for good");

    await screen.findByText("Your account has been deleted.");
    expect(useOutboxStore.getState().items).toEqual([]);
    expect(await services.tokens.read()).toBeNull();
  });

  it("erases the phone's data on a retry after the deletion's response was lost", async () => {
    const handleDeletion = jest
      .fn(() => createErrorResponse(401, "unauthenticated", "Sign in."))
      .mockRejectedValueOnce(new TypeError("failed"));
    const { services } = await renderWithQueuedRecording("DeleteAccount", [
      defineRoute("DELETE", "/account", handleDeletion),
      defineUnauthorisedRoute("POST", "/auth/refresh", "account_deleted", "It has been deleted."),
    ]);
    await pressButton("Delete my account");
    await screen.findByText(/We couldn’t reach Hanaseba/);

    await pressButton("Delete my account");

    await screen.findByText("It has been deleted.");
    expect(useOutboxStore.getState().items).toEqual([]);
    expect([...services.documents.files.keys()].join()).not.toContain("recordings/");
  });

  it("keeps the queue when the session expired before the deletion", async () => {
    await renderWithQueuedRecording("DeleteAccount", [
      defineUnauthorisedRoute("DELETE", "/account"),
      defineUnauthorisedRoute("POST", "/auth/refresh"),
    ]);

    await pressButton("Delete my account");

    await screen.findByText(/Please sign in again/);
    expect(useOutboxStore.getState().items).toHaveLength(1);
  });

  it("keeps the queue when the deletion fails", async () => {
    const route = defineRoute("DELETE", "/account", () => Promise.reject(new TypeError("failed")));
    await renderWithQueuedRecording("DeleteAccount", [route]);

    await pressButton("Delete my account");

    await screen.findByText(/We couldn’t reach Hanaseba/);
    expect(useOutboxStore.getState().items).toHaveLength(1);
  });
});
