import { z } from "zod";
import { create } from "zustand";

import { createStoredValue } from "@/storage/storedValue";

const outboxItemSchema = z.object({
  id: z.string(),
  kind: z.string(),
  /** Validated when it is sent, so that one unreadable item does not invalidate the others. */
  payload: z.unknown(),
  /** A held item is stored but not sent, so that it can still be undone. */
  isHeld: z.boolean(),
  /** Why the server refused the item. It then waits for the learner to retry or discard it. */
  rejection: z.string().nullable(),
  serverErrorCount: z.number(),
});

export type OutboxItem = z.infer<typeof outboxItemSchema>;

type OutboxState = {
  items: OutboxItem[];
  /** The transient failure that delays the queue, if any. */
  deliveryError: Error | null;
};

const storedItems = createStoredValue("outbox", z.array(outboxItemSchema));

export const useOutboxStore = create<OutboxState>(() => ({ items: [], deliveryError: null }));

export async function loadOutbox(): Promise<void> {
  // The drill that held an item ended when the app did.
  const items = ((await storedItems.read()) ?? []).map((item) => ({ ...item, isHeld: false }));
  useOutboxStore.setState({ items, deliveryError: null });
}

/** Applies `update` at once, and resolves when the result is stored. */
export function updateItems(update: (items: OutboxItem[]) => OutboxItem[]): Promise<void> {
  const items = update(useOutboxStore.getState().items);
  useOutboxStore.setState({ items });
  return storedItems.write(items);
}

export function changeItems(
  isAffected: (item: OutboxItem) => boolean,
  changes: Partial<OutboxItem>,
): Promise<void> {
  return updateItems((items) =>
    items.map((item) => (isAffected(item) ? { ...item, ...changes } : item)),
  );
}
