import { ZodError } from "zod";

import type { ErrorCode } from "./generated";
import { zErrorResponse } from "./generated/zod.gen";

const FALLBACK_MESSAGE = "Something went wrong. Please try again.";
const DEFAULT_RETRY_AFTER_SECONDS = 10;

/** The server answered with an error status. `message` is written for the learner. */
export class ApiError extends Error {
  constructor(
    message: string,
    readonly status: number,
    readonly code: ErrorCode | null = null,
    readonly retryAfterSeconds = DEFAULT_RETRY_AFTER_SECONDS,
  ) {
    super(message);
  }
}

/** The request timed out, or the connection failed. */
export class NetworkError extends Error {
  constructor() {
    super("We couldn’t reach Hanaseba. Check your connection and try again.");
  }
}

/** Converts whatever the generated client throws. A ZodError is a response that failed validation. */
export function convertClientError(error: unknown, response: Response | undefined): Error {
  if (error instanceof ApiError || error instanceof ZodError) return error;
  if (!response || response.ok) return new NetworkError();
  const body = zErrorResponse.safeParse(error).data;
  const retryAfterSeconds = Number(response.headers.get("Retry-After")) || undefined;
  return new ApiError(
    body?.message ?? FALLBACK_MESSAGE,
    response.status,
    body?.code,
    retryAfterSeconds,
  );
}

export function describeError(error: unknown): string {
  const isReadable = error instanceof ApiError || error instanceof NetworkError;
  return isReadable ? error.message : FALLBACK_MESSAGE;
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export function isPaymentRequired(error: unknown): boolean {
  return hasStatus(error, 402);
}
