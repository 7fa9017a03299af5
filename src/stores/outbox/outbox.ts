import { randomUUID } from "expo-crypto";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import type { Operation } from "@/data/operations/operation";

import { showToast } from "../toast";
import { ensureDelivery, removeItems, retryDelivery } from "./delivery";
import { changeItems, updateItems, useOutboxStore } from "./items";

type QueueOptions = { id?: string; isHeld?: boolean };

/** Queues a write. Resolves to the item's id once it is stored on the phone. */
export async function queueWrite<Payload>(
  operation: Operation<Payload>,
  payload: Payload,
  { id = randomUUID(), isHeld = false }: QueueOptions = {},
): Promise<string> {
  const item = { id, kind: operation.kind, payload, isHeld, rejection: null, serverErrorCount: 0 };
  try {
    await updateItems((items) => [...items, item]);
  } catch {
    // The item can still reach the server from memory, as long as the app stays open.
    showToast(
      "That couldn’t be saved on your phone. Free some space, and keep Hanaseba open until it syncs.",
    );
  }
  ensureDelivery();
  return id;
}

export async function releaseHeldWrites(): Promise<void> {
  await changeItems((item) => item.isHeld, { isHeld: false });
  ensureDelivery();
}

export function discardWrite(id: string): Promise<void> {
  return removeItems(useOutboxStore.getState().items.filter((item) => item.id === id));
}

export async function retryWrite(id: string): Promise<void> {
  await changeItems((item) => item.id === id, { rejection: null, serverErrorCount: 0 });
  retryDelivery();
}

/** The unsent payloads of `operation`, oldest first, for overlaying on the server's data. */
export function usePendingWrites<Payload>(operation: Operation<Payload>): Payload[] {
  const payloads = useOutboxStore(
    useShallow(({ items }) =>
      items
        .filter((item) => item.kind === operation.kind && item.rejection === null)
        .map((item) => item.payload),
    ),
  );
  return useMemo(
    () => payloads.flatMap((payload) => operation.schema.safeParse(payload).data ?? []),
    [operation, payloads],
  );
}
