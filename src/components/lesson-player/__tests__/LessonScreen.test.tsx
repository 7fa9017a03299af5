import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { useUnreadAttemptsStore } from "@/stores/attempts";
import { LESSON } from "@dev/api/course";
import { defineRoute } from "@dev/api/inMemoryApi";
import { holdRecordButton, pressButton } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

import { renderStep, STEP_INDEXES } from "./renderStep";

function denyMicrophone({ services }) {
  services.recorder.getPermission.mockResolvedValue("denied");
}

function changeAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === "change");
  return act(() => listeners.forEach(([, listener]) => listener(appState)));
}

beforeEach(() => AppState.addEventListener.mockClear());

describe("steps", () => {
  it("hides the transcript until it is requested", async () => {
    await renderStep("listen");
    await screen.findByText("You meet a neighbour.");
    expect(screen.queryByText("Hello.")).toBeNull();

    await pressButton("Show transcript");

    expect(screen.getByText("Hello.")).toBeOnTheScreen();
  });

  it("plays the example slowly", async () => {
    const { services } = await renderStep("repeat");

    await pressButton("Slow");

    await waitFor(() => expect(services.player.play.mock.lastCall[1].rate).toBe(0.7));
  });

  it("resumes at the saved step", async () => {
    await renderStep("grammar");

    expect(await screen.findByLabelText("Step 3 of 6")).toBeOnTheScreen();
  });

  it("sends only the first answer of a quiz", async () => {
    const { api } = await renderStep("quiz");

    await pressButton("Tea");
    await pressButton("Water, right answer");

    const answers = api.listRequests("PUT", "/progress").flatMap(({ body }) => body.quizAnswers);
    expect(answers.map(({ choiceIndex }) => choiceIndex)).toEqual([0]);
  });

  it("shows a quiz's sentence to a learner who cannot listen", async () => {
    await renderStep("quiz");

    await pressButton("Can’t listen now");

    expect(screen.getByLabelText(LESSON.steps[STEP_INDEXES.quiz].audio.text)).toBeOnTheScreen();
  });

  it("marks the score as pending when the lesson is finished offline", async () => {
    const { services } = await renderStep("vocab");
    await screen.findByText("Words from this lesson");
    await act(() => services.network.setConnection({ isOnline: false }));

    await pressButton("Continue");

    expect(
      await screen.findByText("Your score is pending until your answers sync."),
    ).toBeOnTheScreen();
  });

  it("confines a render error to the screen", async () => {
    const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});

    // Without its params, the screen throws while rendering.
    await renderApp({ route: ["Lesson"] });

    expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
    consoleError.mockRestore();
  });

  it("offers Retry when audio cannot be fetched", async () => {
    await renderStep("repeat", {
      routes: [defineRoute("GET", "/media/{key}", () => Promise.reject(new Error("timeout")))],
    });

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });
});

describe("recording", () => {
  it("refuses a recording shorter than a second", async () => {
    const { api, services } = await renderStep("repeat");
    services.recorder.getStatus.mockReturnValue({
      isRecording: true,
      durationMilliseconds: 500,
      level: -20,
    });

    await holdRecordButton();

    expect(await screen.findByText("Too short, hold to speak")).toBeOnTheScreen();
    expect(api.listRequests("POST", "/media")).toEqual([]);
  });

  it("records nothing after the press that opened the permission prompt", async () => {
    const { services } = await renderStep("repeat", {
      prepare: ({ services }) => services.recorder.getPermission.mockResolvedValue("undetermined"),
    });
    services.recorder.requestPermission.mockResolvedValue("granted");

    await fireEvent(await screen.findByRole("button", { name: "Hold to speak" }), "pressIn");

    expect(await screen.findByText("All set. Hold the button and speak.")).toBeOnTheScreen();
    expect(services.recorder.start).not.toHaveBeenCalled();
  });

  it("stops recording when the app goes to the background", async () => {
    const { services } = await renderStep("repeat");
    await fireEvent(await screen.findByRole("button", { name: "Hold to speak" }), "pressIn");
    await screen.findByText(/Release to check/);

    await changeAppState("background");

    expect(await screen.findByText("The recording was interrupted. Try again.")).toBeOnTheScreen();
    expect(services.recorder.stop).toHaveBeenCalledTimes(1);
  });

  it("records between two taps with a screen reader", async () => {
    await renderStep("repeat", {
      prepare: ({ services }) => services.isScreenReaderEnabled.mockResolvedValue(true),
    });

    await pressButton("Tap to speak");
    await pressButton("Tap to check");

    expect(await screen.findByLabelText("Score 82 out of 100")).toBeOnTheScreen();
  });
});

describe("typed answers", () => {
  it("opens the system settings when microphone permission is denied", async () => {
    const { services } = await renderStep("repeat", { prepare: denyMicrophone });

    await pressButton("Open settings");

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("notices a grant on return to the app", async () => {
    const { services } = await renderStep("repeat", { prepare: denyMicrophone });
    await screen.findByLabelText("Your answer");
    services.recorder.getPermission.mockResolvedValue("granted");

    await changeAppState("active");

    expect(await screen.findByRole("button", { name: "Hold to speak" })).toBeOnTheScreen();
  });

  it("says that a typed answer is saved when offline", async () => {
    const { services } = await renderStep("respond", { prepare: denyMicrophone });
    await userEvent.paste(await screen.findByLabelText("Your answer"), "chotto matte");
    await act(() => services.network.setConnection({ isOnline: false }));

    await pressButton("Check");

    expect(await screen.findByText(/answer saved, will check when connected/)).toBeOnTheScreen();
  });

  it("confirms offline that a typed answer spells the example", async () => {
    const { services } = await renderStep("repeat", { prepare: denyMicrophone });
    await userEvent.paste(await screen.findByLabelText("Your answer"), "chotto matte kudasai");
    await act(() => services.network.setConnection({ isOnline: false }));

    await pressButton("Check");

    expect(await screen.findByText("That’s it")).toBeOnTheScreen();
  });

  it("confirms offline an accepted answer other than the example", async () => {
    const { services } = await renderStep("respond", { prepare: denyMicrophone });
    await userEvent.paste(await screen.findByLabelText("Your answer"), "shosho omachi kudasai");
    await act(() => services.network.setConnection({ isOnline: false }));

    await pressButton("Check");

    expect(await screen.findByText("That’s it")).toBeOnTheScreen();
  });

  it("keeps no feedback for later on an answer that was confirmed offline", async () => {
    const { services } = await renderStep("repeat", { prepare: denyMicrophone });
    await userEvent.paste(await screen.findByLabelText("Your answer"), "chotto matte kudasai");
    await act(() => services.network.setConnection({ isOnline: false }));

    await pressButton("Check");
    await screen.findByText("That’s it");

    expect(useUnreadAttemptsStore.getState().attempts).toEqual([]);
  });

  it("sends romaji as kana", async () => {
    const { api } = await renderStep("respond");
    await pressButton("Can’t speak now");
    await userEvent.paste(screen.getByLabelText("Your answer"), "chotto matte");

    await pressButton("Check");

    await waitFor(() =>
      expect(api.listRequests("POST", "/attempts")[0].body.typedText).toBe("ちょっとまって"),
    );
  });
});
