import { act, screen, waitFor } from "@testing-library/react-native";

import { FREE_UNIT, LESSON, PAID_UNIT, PROGRESS } from "@dev/api/course";
import { defineRoute } from "@dev/api/inMemoryApi";
import { createReviewRoutes } from "@dev/api/reviews";
import { pressButton } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

import { listLines } from "@/components/hands-free/tracks";
import { navigationRef } from "@/navigation/navigationRef";

const COMPLETED_ROUTE = defineRoute("GET", "/progress", () => [
  { ...PROGRESS, state: "completed", stepIndex: 6, score: 92 },
]);

function renderUnit(unit, options = {}) {
  return renderApp({ route: ["Unit", { unitId: unit.id }], ...options });
}

async function downloadUnit(options = {}) {
  const context = await renderUnit(FREE_UNIT, options);
  await pressButton("Download all");
  await screen.findByText("2 of 2 downloaded");
  return context;
}

afterEach(() => jest.restoreAllMocks());

describe("Course", () => {
  it("opens a unit from its tile, which counts completed lessons", async () => {
    await renderApp({ route: ["Tabs", { screen: "Course" }], routes: [COMPLETED_ROUTE] });

    await pressButton(/Meeting people.*1 of 2 lessons/);

    expect(await screen.findByText("Completed · 92")).toBeOnTheScreen();
  });
});

describe("Unit", () => {
  it("says which lesson comes before one that is not yet reached", async () => {
    await renderUnit(FREE_UNIT);

    await pressButton(/After lesson 1/);

    expect(await screen.findByText("Finish “Saying hello” first.")).toBeOnTheScreen();
  });

  it("opens the Paywall for a locked lesson", async () => {
    await renderUnit(PAID_UNIT);

    await pressButton(/Ordering for two/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "Paywall",
      params: { lessonId: PAID_UNIT.lessons[1].id },
    });
  });

  it("downloads the next lesson once the phone is on Wi-Fi", async () => {
    const { services } = await renderUnit(FREE_UNIT);
    await screen.findByRole("button", { name: "Download Saying hello, 410 kB" });

    await act(() => services.network.setConnection({ isWifi: true }));

    expect(await screen.findByText("1 of 2 downloaded")).toBeOnTheScreen();
  });

  it("offers Retry after a failed download", async () => {
    const { services } = await renderUnit(FREE_UNIT);
    await screen.findByText("0 of 2 downloaded");
    await act(() => services.network.setConnection({ isOnline: false }));
    await pressButton(/^Download Your name/);
    await screen.findByText("Retry");
    await act(() => services.network.setConnection({ isOnline: true }));

    await pressButton(/^Retry download of Your name/);

    expect(await screen.findByText("Saved")).toBeOnTheScreen();
  });
});

describe("a downloaded lesson", () => {
  async function downloadAndDisconnect() {
    const context = await downloadUnit({ routes: createReviewRoutes([]) });
    await act(() => context.services.network.setConnection({ isOnline: false }));
    return context;
  }

  it("offers Retry in place of Saved once its file is corrupt", async () => {
    const { services } = await downloadAndDisconnect();
    await services.documents.writeFile(`lessons/${FREE_UNIT.lessons[1].id}.json`, "{");
    await act(() => navigationRef.goBack());

    await act(() => navigationRef.navigate("Unit", { unitId: FREE_UNIT.id }));

    expect(
      await screen.findByRole("button", { name: /^Retry download of Your/ }),
    ).toBeOnTheScreen();
  });

  it("shows a flashcard with its kanji offline", async () => {
    await downloadAndDisconnect();
    await act(() => navigationRef.navigate("Drill", { mode: "flashcards", lessonId: LESSON.id }));

    await pressButton("Show answer");

    expect(await screen.findByText("スイ・みず")).toBeOnTheScreen();
  });
});

describe("Storage", () => {
  it("removes finished lessons and keeps the others", async () => {
    await downloadUnit({ routes: [COMPLETED_ROUTE] });
    await pressButton("Storage");

    await pressButton("Remove finished lessons");
    await pressButton("Remove");

    expect(await screen.findByText("1 lesson on this phone")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Remove Your name" })).toBeOnTheScreen();
  });
});

describe("Listen hands-free", () => {
  async function renderPlayer() {
    const context = await renderApp({ route: ["HandsFree", { unitId: FREE_UNIT.id }] });
    await screen.findByRole("button", { name: "Pause" });
    const playlist = await context.services.createPlaylist.mock.results[0].value;
    const emitStatuses = (...statuses) => act(() => statuses.forEach(playlist.emitStatus));
    return { ...context, playlist, emitStatuses };
  }

  it("queues each line as its clip, a pause to say it, its clip again and a gap", async () => {
    const { services } = await renderPlayer();

    const uris = services.createPlaylist.mock.calls[0][0];

    expect(uris.slice(0, 4)).toEqual([
      expect.stringContaining("file:///audio/"),
      "file:///silence/3.wav",
      uris[0],
      "file:///silence/1.5.wav",
    ]);
  });

  it("shows the next line, also on the lock screen, after Next", async () => {
    const { playlist } = await renderPlayer();

    await pressButton("Next line");

    expect(screen.getByText("Line 2 of 6")).toBeOnTheScreen();
    expect(playlist.setMetadata).toHaveBeenLastCalledWith({
      title: "ちょっとまってください。",
      artist: "One moment, please.",
    });
  });

  it("moves to the pause when the clip ends", async () => {
    const { emitStatuses } = await renderPlayer();

    await emitStatuses({ remainingSeconds: 0.2 }, { trackIndex: 1 });

    expect(screen.getByLabelText("Now: Say it")).toBeOnTheScreen();
  });

  it("skips a whole line for the lock screen's Next", async () => {
    const { playlist, emitStatuses } = await renderPlayer();

    await emitStatuses({ remainingSeconds: 30 }, { trackIndex: 1 });

    expect(playlist.skipTo.mock.calls).toEqual([[4]]);
  });

  it("returns to the start of a line for the lock screen's Previous", async () => {
    const { playlist, emitStatuses } = await renderPlayer();

    await emitStatuses({ trackIndex: 8 }, { trackIndex: 7 });

    expect(playlist.skipTo.mock.calls).toEqual([[4]]);
  });

  it("starts from the first line after it has finished", async () => {
    const { emitStatuses } = await renderPlayer();
    await emitStatuses({ trackIndex: 23 }, { isPlaying: false, didJustFinish: true });

    await pressButton("Play again");

    expect(screen.getByText("Line 1 of 6")).toBeOnTheScreen();
  });

  it("counts playing time, and no paused time, as practice", async () => {
    const startTime = Date.now();
    const getTime = jest.spyOn(Date, "now").mockReturnValue(startTime);
    const setElapsedSeconds = (seconds) => getTime.mockReturnValue(startTime + seconds * 1000);
    const { api, playlist } = await renderPlayer();
    await act(() => {
      playlist.pause();
      setElapsedSeconds(100);
      playlist.play();
      for (const seconds of [104, 108, 112]) {
        setElapsedSeconds(seconds);
        playlist.emitStatus({});
      }
      // The query cache's throttle would wait for the real clock to reach the mocked time.
      setElapsedSeconds(0);
    });

    await pressButton("Close");

    await waitFor(() => expect(api.listRequests("POST", "/practice-events")).toHaveLength(1));
    expect(api.listRequests("POST", "/practice-events")[0].body.events).toMatchObject([
      { eventType: "listening", durationSeconds: 12 },
    ]);
  });

  it("plays only the downloaded lessons offline", async () => {
    const { services } = await renderUnit(FREE_UNIT, {
      routes: [
        defineRoute("GET", "/lessons/{lesson_id}", () => ({
          ...LESSON,
          audioKeys: listLines(LESSON).map(({ audioKey }) => audioKey),
        })),
      ],
    });
    await pressButton(/^Download Saying hello/);
    await screen.findByText("Saved");
    await act(() => services.network.setConnection({ isOnline: false }));

    await pressButton(/Listen hands-free/);

    expect(await screen.findByText("Line 1 of 3 · 1 of 2 lessons")).toBeOnTheScreen();
  });
});

describe("Today", () => {
  it("greets a beginner in romaji", async () => {
    await renderApp();

    expect(await screen.findByText(/^(Ohayō|Konnichiwa|Konbanwa)/)).toBeOnTheScreen();
  });
});
