import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { createPlayer } from "../player";
import { createRecorder } from "../recorder";

jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
  RecordingPresets: { HIGH_QUALITY: {} },
}));

/** A native player that reports `statuses` once it is told to play. */
function mockNativePlayer(statuses) {
  let reportStatus;
  const nativePlayer = {
    addListener: (_eventName, listener) => (reportStatus = listener),
    play: () => statuses.forEach((status) => reportStatus({ currentTime: 0, ...status })),
    setPlaybackRate: jest.fn(),
    seekTo: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
  return nativePlayer;
}

function playFile(options = {}) {
  return createPlayer().play("file:///clip.m4a", options, new AbortController().signal);
}

it("plays through the speaker with the ringer off", async () => {
  mockNativePlayer([{ didJustFinish: true }]);

  await playFile();

  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    playsInSilentMode: true,
    allowsRecording: false,
  });
});

it("releases the native player when playback reaches endSeconds", async () => {
  const nativePlayer = mockNativePlayer([{ playing: true, currentTime: 0.9 }]);

  await playFile({ startSeconds: 0.5, endSeconds: 0.8 });

  expect(nativePlayer.release).toHaveBeenCalledTimes(1);
});

it("resolves when a call pauses playback", async () => {
  mockNativePlayer([{ playing: true }, { playing: false }]);

  await expect(playFile()).resolves.toBeUndefined();
});

it("rejects when the file cannot be played", async () => {
  mockNativePlayer([{ error: "unsupported format" }]);

  await expect(playFile()).rejects.toThrow("Playback failed: unsupported format");
});

it("leaves recording mode even if the native recorder fails to stop", async () => {
  const recorder = createRecorder({
    prepareToRecordAsync: async () => {},
    record: () => {},
    stop: () => Promise.reject(new Error("stop failed")),
  });
  await recorder.start();

  await expect(recorder.stop()).rejects.toThrow("stop failed");

  expect(setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
});
