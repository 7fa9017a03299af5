import { act, screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "@/navigation/navigationRef";
import { ATTEMPT } from "@dev/api/course";
import { createAnnotatedText } from "@dev/api/fixtures";
import { createErrorResponse, defineRoute } from "@dev/api/inMemoryApi";
import { holdRecordButton, pressButton } from "@dev/testing/actions";

import { renderStep } from "./renderStep";

function createAttemptRoute(fields) {
  return defineRoute("POST", "/attempts", ({ body }) => ({ ...ATTEMPT, id: body.id, ...fields }));
}

it("plays the stretch of the recording that an issue names", async () => {
  const { services } = await renderStep("repeat");
  await holdRecordButton();

  await pressButton(/Hold a silent beat/);

  await waitFor(() =>
    expect(services.player.play.mock.lastCall[1]).toEqual({
      rate: 1,
      startSeconds: expect.closeTo(0.42),
      endSeconds: expect.closeTo(0.88),
    }),
  );
});

it("compares the beats of a length issue", async () => {
  const timing = {
    phraseIndex: 0,
    isHigh: false,
    startSeconds: 0.6,
    endSeconds: 0.7,
    semitones: [],
  };
  const morae = [
    { ...timing, kana: "ま", recognisedKana: "ま", verdict: "correct" },
    { ...timing, kana: "っ", recognisedKana: "", verdict: "deleted" },
    { ...timing, kana: "て", recognisedKana: "て", verdict: "correct" },
  ];
  await renderStep("repeat", { routes: [createAttemptRoute({ morae })] });

  await holdRecordButton();

  expect(await screen.findByText("Target · 3 beats")).toBeOnTheScreen();
  expect(screen.getByText("You · 2 beats")).toBeOnTheScreen();
});

it("plays the learner's word and then the example for a length issue", async () => {
  const { services } = await renderStep("repeat");
  await holdRecordButton();

  await pressButton("Hear both");

  await waitFor(() =>
    expect(services.player.play.mock.calls.slice(-2).map(([uri]) => uri)).toEqual([
      "file:///audio/recording.m4a",
      `file:///audio/${ATTEMPT.target.audioKey}`,
    ]),
  );
});

it("opens the listening drill that matches a length issue", async () => {
  await renderStep("repeat");
  await holdRecordButton();

  await pressButton("Train your ear");

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "ListeningDrills",
    params: { issueCode: "geminate" },
  });
});

it("shows a beginner the romaji of a correction", async () => {
  await renderStep("repeat");

  await holdRecordButton();

  expect(await screen.findByText("matte")).toBeOnTheScreen();
});

it("shows three issues until more are requested", async () => {
  await renderStep("repeat", {
    routes: [createAttemptRoute({ issues: Array(5).fill(ATTEMPT.issues[0]) })],
  });

  await holdRecordButton();

  expect(await screen.findByRole("button", { name: "Show 2 more" })).toBeOnTheScreen();
  expect(screen.getAllByText("Pronunciation")).toHaveLength(3);
});

it("saves the target as a phrase", async () => {
  const { api } = await renderStep("repeat");
  await holdRecordButton();

  await pressButton("Save phrase");

  await waitFor(() =>
    expect(api.listRequests("PUT", "/saved-phrases/{saved_phrase_id}")[0].body.jp).toBe(
      "ちょっとまってください。",
    ),
  );
});

it.each([
  ["no speech", { outcome: "no_speech", score: null }, "We didn't hear you"],
  ["an unreadable recording", { status: "failed", failureReason: "unreadable_audio" }, "Try again"],
  ["no issues", { score: 97, issues: [] }, "Spot on"],
])("has a state for %s", async (_name, fields, title) => {
  await renderStep("repeat", { routes: [createAttemptRoute(fields)] });

  await holdRecordButton();

  expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
});

it("says that feedback is busy when rate limited", async () => {
  const route = defineRoute("POST", "/attempts", () =>
    createErrorResponse(429, "feedback_busy", "Busy."),
  );
  await renderStep("repeat", { routes: [route] });

  await holdRecordButton();

  expect(await screen.findByText("Feedback busy, try again shortly")).toBeOnTheScreen();
});

it("analyses a failed attempt again on Retry", async () => {
  const retryRoute = defineRoute("POST", "/attempts/{attempt_id}/retry", ({ path }) => ({
    ...ATTEMPT,
    id: path.attempt_id,
  }));
  await renderStep("repeat", {
    routes: [
      createAttemptRoute({ status: "failed", failureReason: "analysis_failed" }),
      retryRoute,
    ],
  });
  await holdRecordButton();
  await screen.findByText("We couldn’t check that");

  await pressButton("Retry");

  expect(await screen.findByLabelText("Score 82 out of 100")).toBeOnTheScreen();
});

it("polls for the result while the socket is down", async () => {
  const resultRoute = defineRoute("GET", "/attempts/{attempt_id}", ({ path }) => ({
    ...ATTEMPT,
    id: path.attempt_id,
  }));
  await renderStep("repeat", {
    routes: [createAttemptRoute({ status: "analysing" }), resultRoute],
  });

  await holdRecordButton();

  expect(await screen.findByLabelText("Score 82 out of 100")).toBeOnTheScreen();
});

it("asks the learner to confirm a response that matches no accepted answer", async () => {
  await renderStep("respond", {
    routes: [createAttemptRoute({ outcome: "unmatched", score: null, transcript: "まってね" })],
  });

  await holdRecordButton();

  expect(await screen.findByLabelText("Your answer")).toHaveDisplayValue("まってね");
});

describe("a transcript that a beginner confirms", () => {
  const route = createAttemptRoute({
    outcome: "unmatched",
    score: null,
    transcript: "待ってね",
    annotatedTranscript: createAnnotatedText("待ってね", "matte ne"),
  });

  it("is editable in romaji", async () => {
    await renderStep("respond", { routes: [route] });

    await holdRecordButton();

    expect(await screen.findByLabelText("Your answer")).toHaveDisplayValue("matte ne");
  });

  it("is checked with its kanji if unedited", async () => {
    const { api } = await renderStep("respond", { routes: [route] });
    await holdRecordButton();

    await pressButton("Check");

    await waitFor(() =>
      expect(api.listRequests("POST", "/attempts").at(-1).body.typedText).toBe("待ってね"),
    );
  });
});

it("shows an unrelated answer beside the example", async () => {
  const annotatedTranscript = createAnnotatedText("わかりません", "wakarimasen");
  await renderStep("respond", {
    routes: [createAttemptRoute({ outcome: "unrelated", score: null, annotatedTranscript })],
  });

  await holdRecordButton();

  expect(await screen.findByText("wakarimasen")).toBeOnTheScreen();
});

it("does not call a pitch hint a sound to fix", async () => {
  const issues = [{ ...ATTEMPT.issues[0], issueCode: "pitch_accent" }];
  await renderStep("repeat", { routes: [createAttemptRoute({ score: 100, issues })] });

  await holdRecordButton();

  expect(await screen.findByText("No slips, just a hint on pitch.")).toBeOnTheScreen();
});

it("offers the feedback of an offline recording on Today after reconnecting", async () => {
  const { services } = await renderStep("repeat");
  await screen.findByText("One moment, please.");
  await act(() => services.network.setConnection({ isOnline: false }));
  await holdRecordButton();
  await pressButton("Continue");
  await pressButton("Close");

  await act(() => services.network.setConnection({ isOnline: true }));
  await pressButton(/Your feedback is ready/);

  expect(await screen.findByLabelText("Score 82 out of 100")).toBeOnTheScreen();
});
