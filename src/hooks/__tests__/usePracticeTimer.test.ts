import { renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";

import { queueWrite } from "@/stores/outbox/outbox";

import { usePracticeTimer } from "../usePracticeTimer";

jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }));
jest.mock("@/stores/outbox/outbox", () => ({ queueWrite: jest.fn() }));

function changeAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
}

function getRecordedSeconds() {
  const [, event] = queueWrite.mock.lastCall;
  return event.durationSeconds;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("counts at most two minutes for a step left idle", async () => {
  const { result } = await renderHook(() => usePracticeTimer("step"));
  jest.advanceTimersByTime(3_600_000);

  result.current();

  expect(getRecordedSeconds()).toBe(120);
});

it("does not count time in the background", async () => {
  const { result } = await renderHook(() => usePracticeTimer("step"));
  jest.advanceTimersByTime(10_000);
  changeAppState("background");
  jest.advanceTimersByTime(60_000);
  changeAppState("active");
  jest.advanceTimersByTime(5_000);

  result.current();

  expect(getRecordedSeconds()).toBe(15);
});
