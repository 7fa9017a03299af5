import { act, screen, waitFor } from "@testing-library/react-native";

import { FREE_UNIT, LESSON } from "@dev/api/course";
import { defineRoute } from "@dev/api/inMemoryApi";
import { pressButton } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

import { listLines } from "@/components/hands-free/tracks";
import { renderUnit } from "@/components/unit/__tests__/renderUnit";

afterEach(() => jest.restoreAllMocks());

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
