import type { z } from "zod";

/** A kind of queued write. The server applies a repeated write once, so sending is safe to retry. */
export type Operation<Payload = unknown> = {
  /** Stored with each queued item, so it never changes. */
  kind: string;
  /** What the learner calls one of these, such as "review". */
  noun: string;
  schema: z.ZodType<Payload>;
  /** How many consecutive items one call to `send` may take. */
  batchSize: number;
  /** Also updates the query cache, because the items leave the outbox as soon as it resolves. */
  send(payloads: Payload[]): Promise<void>;
  /** Releases what an item holds, such as a file, once it is sent or discarded. */
  dispose?(payload: Payload): Promise<void>;
};

/** The API's limit on the items in one sync request. */
export const MAXIMUM_BATCH_SIZE = 500;

type SingleOperation<Payload> = Omit<Operation<Payload>, "batchSize" | "send"> & {
  send(payload: Payload): Promise<void>;
};

/** Defines an operation whose route takes one item a request. */
export function defineOperation<Payload>(operation: SingleOperation<Payload>): Operation<Payload> {
  return { ...operation, batchSize: 1, send: ([payload]) => operation.send(payload!) };
}
