import { createAudioPlayer, getRecordingPermissionsAsync, setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

import { createPlayer } from "../player";
import { createRecorder } from "../recorder";

jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: async () => ({ status: "denied", canAskAgain: true }),
  setAudioModeAsync: jest.fn(async () => {}),
  RecordingPresets: { HIGH_QUALITY: {} },
}));

/** A native player that reports `statuses` once it is told to play. */
function mockNativePlayer(statuses) {
  let reportStatus;
  const nativePlayer = {
    addListener: (_eventName, listener) => (reportStatus = listener),
    play: () =>
      statuses.forEach((status) => reportStatus({ currentTime: 0, duration: 2, ...status })),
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

it("reports an interruption when a call pauses playback", async () => {
  mockNativePlayer([{ playing: true }, { playing: false, currentTime: 0.5 }]);

  await expect(playFile()).resolves.toBe("interrupted");
});

it("reports no interruption for the pause at the end of the file", async () => {
  mockNativePlayer([{ playing: true }, { playing: false, currentTime: 2 }]);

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

it("resets the native recorder if the microphone is busy", async () => {
  const stop = jest.fn(async () => {});
  const recorder = createRecorder({
    prepareToRecordAsync: async () => {},
    record: () => {
      throw new Error("start failed");
    },
    stop,
  });

  await expect(recorder.start()).rejects.toThrow("start failed");

  expect(stop).toHaveBeenCalledTimes(1);
});

describe("microphone permission on Android", () => {
  beforeEach(() => jest.replaceProperty(Platform, "OS", "android"));
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [true, "undetermined"],
    [false, "denied"],
  ])("with canAskAgain %s is %s", async (canAskAgain, expectedPermission) => {
    getRecordingPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain });

    expect(await createRecorder({}).getPermission()).toBe(expectedPermission);
  });

  it("stays denied after the learner refuses the prompt", async () => {
    getRecordingPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: true });
    const recorder = createRecorder({});

    await recorder.requestPermission();

    expect(await recorder.getPermission()).toBe("denied");
  });
});
