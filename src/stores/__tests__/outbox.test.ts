import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import * as fc from "fast-check";

import { practiceEventOperation } from "@/data/operations/learner";
import { sleep } from "@/utils/time";
import { createId, TIMESTAMP } from "@dev/api/fixtures";
import { createErrorResponse, defineRoute } from "@dev/api/inMemoryApi";
import { createTestContext } from "@dev/testing/createTestContext";

import { submitRecording } from "../attempts";
import { startDelivery, stopDelivery } from "../outbox/delivery";
import { loadOutbox, updateItems, useOutboxStore } from "../outbox/items";
import { queueWrite, releaseHeldWrites } from "../outbox/outbox";
import { useToastStore } from "../toast";

jest.mock("@/utils/time", () => ({
  ...jest.requireActual("@/utils/time"),
  sleep: jest.fn(async () => {}),
}));

const REFUSED_DURATION = 999;

/** Each event is identified by its duration. */
function queueEvent(durationSeconds, options) {
  const event = {
    id: createId(durationSeconds),
    eventType: "step",
    durationSeconds,
    occurredAt: TIMESTAMP,
  };
  return queueWrite(practiceEventOperation, event, options);
}

/** A server that applies each event once, after producing `faults` for its first requests. */
async function startServer(faults = []) {
  const remainingFaults = [...faults];
  const appliedDurations = new Set();
  const route = defineRoute("POST", "/practice-events", ({ body }) => {
    const fault = remainingFaults.shift();
    if (fault === "lost_request") throw new TypeError("fetch failed");
    if (fault === "unavailable") return createErrorResponse(503, "unavailable", "Unavailable.");
    if (fault === "internal") return createErrorResponse(500, "internal", "Internal error.");
    const durations = body.events.map(({ durationSeconds }) => durationSeconds);
    if (durations.includes(REFUSED_DURATION))
      return createErrorResponse(422, "invalid_input", "Too long.");
    durations.forEach((duration) => appliedDurations.add(duration));
    if (fault === "lost_reply") throw new TypeError("fetch failed");
  });
  const context = await createTestContext({ routes: [route] });
  await updateItems(() => []);
  return { ...context, listApplied: () => [...appliedDurations] };
}

async function deliverQueue() {
  startDelivery();
  const isSendable = ({ rejection, isHeld }) => rejection === null && !isHeld;
  await waitFor(() => expect(useOutboxStore.getState().items.filter(isSendable)).toEqual([]), {
    interval: 1,
  });
  stopDelivery();
}

async function restartApp() {
  useOutboxStore.setState({ items: [] });
  await loadOutbox();
}

beforeEach(() => sleep.mockClear());

it("applies every write in order under any sequence of faults and a restart", async () => {
  const faults = fc.array(fc.constantFrom("lost_request", "lost_reply", "unavailable", null));
  const durations = fc.uniqueArray(fc.integer({ min: 1, max: 100 }));

  await fc.assert(
    fc.asyncProperty(
      faults,
      durations,
      fc.nat(),
      async (faultSequence, queuedDurations, refusedIndex) => {
        const server = await startServer(faultSequence);
        const withRefused = queuedDurations.toSpliced(
          refusedIndex % (queuedDurations.length + 1),
          0,
          REFUSED_DURATION,
        );
        for (const duration of withRefused) await queueEvent(duration);
        await restartApp();

        await deliverQueue();

        expect(server.listApplied()).toEqual(queuedDurations);
      },
    ),
    { numRuns: 40 },
  );
});

it("retries three times with backoff, then at the idle interval", async () => {
  await startServer(Array(4).fill("lost_request"));
  await queueEvent(1);

  await deliverQueue();

  expect(sleep.mock.calls.map(([milliseconds]) => milliseconds)).toEqual([
    1000, 2000, 4000, 30_000,
  ]);
});

it("keeps a refused write with the server's message", async () => {
  await startServer();
  await queueEvent(REFUSED_DURATION);

  await deliverQueue();

  expect(useOutboxStore.getState().items.map(({ rejection }) => rejection)).toEqual(["Too long."]);
});

it("rejects a write that keeps causing an internal error", async () => {
  await startServer(Array(4).fill("internal"));
  await queueEvent(1);

  await deliverQueue();

  expect(useOutboxStore.getState().items.map(({ rejection }) => rejection)).toEqual([
    "Internal error.",
  ]);
});

it("sends at most 500 writes a request", async () => {
  const { api } = await startServer();
  await Promise.all(Array.from({ length: 501 }, (_, index) => queueEvent(index + 1)));

  await deliverQueue();

  expect(
    api.listRequests("POST", "/practice-events").map(({ body }) => body.events.length),
  ).toEqual([500, 1]);
});

it("sends a held write only after its release", async () => {
  const server = await startServer();
  await queueEvent(1, { isHeld: true });
  await deliverQueue();
  expect(server.listApplied()).toEqual([]);

  await releaseHeldWrites();
  await deliverQueue();

  expect(server.listApplied()).toEqual([1]);
});

it("sends the writes after one whose payload is unreadable", async () => {
  const server = await startServer();
  await queueWrite(practiceEventOperation, { id: "not an event" });
  await queueEvent(2);

  await deliverQueue();

  expect(server.listApplied()).toEqual([2]);
});

it("reports a full disk and still sends the write", async () => {
  const server = await startServer();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));

  await queueEvent(1);
  await deliverQueue();

  expect(useToastStore.getState().toast.message).toContain("Free some space");
  expect(server.listApplied()).toEqual([1]);
});

it("deletes a recording from the phone once it is sent", async () => {
  const { services } = await startServer();
  await submitRecording({ targetText: "はい" }, "file:///recording.m4a");
  expect(services.documents.files.size).toBe(1);

  await deliverQueue();

  await waitFor(() => expect(services.documents.files.size).toBe(0));
});
