import { captureRecording } from "../recording";

/** Reports each status in turn, and releases the button with the last one. */
function captureStatuses(statuses, { isReleased = true } = {}) {
  const controller = new AbortController();
  const remainingStatuses = [...statuses];
  const recorder = {
    start: async () => {},
    stop: async () => "file:///recording.m4a",
    getStatus() {
      if (remainingStatuses.length === 1 && isReleased) controller.abort();
      return {
        isRecording: true,
        durationMilliseconds: 2000,
        level: -20,
        ...remainingStatuses.shift(),
      };
    },
  };
  return captureRecording(recorder, controller.signal, () => {});
}

it("accepts a recording of exactly one second", async () => {
  expect((await captureStatuses([{ durationMilliseconds: 1000 }])).outcome).toBe("recorded");
});

it("refuses a recording just under one second", async () => {
  expect((await captureStatuses([{ durationMilliseconds: 999 }])).outcome).toBe("too_short");
});

it("stops at 60 seconds while the button is still held", async () => {
  const result = await captureStatuses([{}, { durationMilliseconds: 60_000 }], {
    isReleased: false,
  });

  expect(result).toEqual({ outcome: "recorded", uri: "file:///recording.m4a" });
});

it("reports silence when the peak level is below the threshold", async () => {
  expect((await captureStatuses([{ level: -70 }, { level: -62 }])).outcome).toBe("silent");
});

it("leaves a meter that never moves for the server to judge", async () => {
  expect((await captureStatuses([{ level: -160 }, { level: -160 }])).outcome).toBe("recorded");
});

it("reports an interruption when the system stops the recorder", async () => {
  const result = await captureStatuses([{}, { isRecording: false }], { isReleased: false });

  expect(result.outcome).toBe("interrupted");
});

it("keeps recording for 200 ms after the release", async () => {
  jest.useFakeTimers();
  const onResult = jest.fn();
  void captureStatuses([{}]).then(onResult);

  await jest.advanceTimersByTimeAsync(199);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onResult).toHaveBeenCalledTimes(1);
});

afterEach(() => jest.useRealTimers());
