import { sleep } from "../time";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("starts no timer for a signal that has already aborted", () => {
  const controller = new AbortController();
  controller.abort();

  void sleep(1000, controller.signal);

  expect(jest.getTimerCount()).toBe(0);
});

it("ends a sleep when its signal aborts", async () => {
  const controller = new AbortController();
  const completion = sleep(1000, controller.signal);

  controller.abort();

  await expect(completion).resolves.toBeUndefined();
});
