import { ApiError, describeError, hasStatus, NetworkError } from "@/data/errors";
import type { Operation } from "@/data/operations/operation";
import { findOperation } from "@/data/operations/registry";
import { sleep } from "@/utils/time";

import { useConnectionStore } from "../connection";
import { changeItems, updateItems, useOutboxStore, type OutboxItem } from "./items";

/** Three retries with backoff. After them the queue tries at the idle interval. */
const BACKOFF_MILLISECONDS = [1000, 2000, 4000];
const IDLE_RETRY_MILLISECONDS = 30_000;
/** An item that causes this many internal server errors is rejected, so that the rest can pass. */
const MAXIMUM_SERVER_ERRORS = 4;
const TRANSIENT_STATUSES = [401, 408, 429, 502, 503, 504, 507];

/** Aborted at sign-out, so that a request in flight changes nothing afterwards. */
let deliveryController: AbortController | null = null;
let backoffController: AbortController | null = null;
let runningDelivery: Promise<void> | null = null;

/** The longest run of sendable items at the head of the queue that share one request. */
function selectBatch(maximumSize: number): OutboxItem[] {
  const items = useOutboxStore
    .getState()
    .items.filter((item) => !item.isHeld && item.rejection === null);
  const kind = items[0]?.kind ?? "";
  const candidates = items.slice(0, Math.min(maximumSize, findOperation(kind)?.batchSize ?? 1));
  const otherKindIndex = candidates.findIndex((item) => item.kind !== kind);
  return otherKindIndex === -1 ? candidates : candidates.slice(0, otherKindIndex);
}

async function sendBatch(batch: OutboxItem[]): Promise<void> {
  const { kind } = batch[0]!;
  const operation: Operation | undefined = findOperation(kind);
  if (!operation) throw new Error(`No outbox operation has kind "${kind}".`);
  await operation.send(batch.map((item) => operation.schema.parse(item.payload)));
}

export async function removeItems(removedItems: OutboxItem[]): Promise<void> {
  const removedIds = new Set(removedItems.map((item) => item.id));
  await updateItems((items) => items.filter((item) => !removedIds.has(item.id)));
  // A failed disposal leaves a stray file, which sign-out deletes.
  await Promise.allSettled(
    removedItems.map(async (item) => findOperation(item.kind)?.dispose?.(item.payload)),
  );
}

function isTransient(error: unknown, item: OutboxItem): error is Error {
  if (error instanceof NetworkError) return true;
  if (hasStatus(error, 500)) return item.serverErrorCount + 1 < MAXIMUM_SERVER_ERRORS;
  return error instanceof ApiError && TRANSIENT_STATUSES.includes(error.status);
}

async function waitBeforeRetry(error: Error, retryIndex: number): Promise<void> {
  backoffController = new AbortController();
  useOutboxStore.setState({ deliveryError: error });
  const milliseconds = hasStatus(error, 429)
    ? error.retryAfterSeconds * 1000
    : (BACKOFF_MILLISECONDS[retryIndex] ?? IDLE_RETRY_MILLISECONDS);
  await sleep(milliseconds, backoffController.signal);
}

async function deliverItems(signal: AbortSignal): Promise<void> {
  let retryCount = 0;
  let maximumSize = Infinity;
  while (!signal.aborted && useConnectionStore.getState().isOnline) {
    const batch = selectBatch(maximumSize);
    const firstItem = batch[0];
    if (!firstItem) return;
    const isFirstItem = (item: OutboxItem) => item.id === firstItem.id;
    try {
      await sendBatch(batch);
      if (signal.aborted) return;
      await removeItems(batch);
      retryCount = 0;
      maximumSize *= 2;
    } catch (error) {
      if (signal.aborted) return;
      if (isTransient(error, firstItem)) {
        if (hasStatus(error, 500)) {
          await changeItems(isFirstItem, { serverErrorCount: firstItem.serverErrorCount + 1 });
        }
        await waitBeforeRetry(error, retryCount++);
        continue;
      }
      // A refused batch is halved until the item that caused the refusal is alone.
      if (batch.length > 1) maximumSize = Math.ceil(batch.length / 2);
      else await changeItems(isFirstItem, { rejection: describeError(error) });
    }
    useOutboxStore.setState({ deliveryError: null });
  }
}

/** Sends queued items in order, unless that is already happening. */
export function ensureDelivery(): void {
  if (!deliveryController || runningDelivery) return;
  const { signal } = deliveryController;
  runningDelivery = deliverItems(signal).finally(() => {
    runningDelivery = null;
    // An item can be queued, or a new session can start, while the loop is returning.
    if (useConnectionStore.getState().isOnline && selectBatch(1).length > 0) ensureDelivery();
  });
}

/** Skips the current backoff: for a reconnect, a return to the foreground, or Retry. */
export function retryDelivery(): void {
  useOutboxStore.setState({ deliveryError: null });
  backoffController?.abort();
  ensureDelivery();
}

export function startDelivery(): void {
  deliveryController = new AbortController();
  ensureDelivery();
}

export function stopDelivery(): void {
  deliveryController?.abort();
  deliveryController = null;
  backoffController?.abort();
}
