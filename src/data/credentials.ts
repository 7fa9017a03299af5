import { z } from "zod";

import { getServices } from "@/services/services";
import { parseJson } from "@/storage/storedValue";

import { hasStatus, type ApiError } from "./errors";
import { refreshTokens } from "./generated";

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
type Tokens = z.infer<typeof tokensSchema>;

/** One sign-in. The object is replaced, never reused, so late replies cannot cross accounts. */
export type Credentials = { tokens: Tokens; pendingRefresh: Promise<void> | null };

/** Receives the 401 with which the server refused the refresh token. */
type ExpiryListener = (error: ApiError) => void;

let currentCredentials: Credentials | null = null;
let expiryListener: ExpiryListener | null = null;

export function getCredentials(): Credentials | null {
  return currentCredentials;
}

export function setExpiryListener(listener: ExpiryListener): void {
  expiryListener = listener;
}

export async function loadCredentials(): Promise<void> {
  const tokens = parseJson(await getServices().tokens.read(), tokensSchema);
  currentCredentials = tokens && { tokens, pendingRefresh: null };
}

function storeTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
  return getServices().tokens.write(JSON.stringify({ accessToken, refreshToken }));
}

export async function saveCredentials(tokens: Tokens): Promise<void> {
  await storeTokens(tokens);
  currentCredentials = { tokens, pendingRefresh: null };
}

export async function clearCredentials(): Promise<void> {
  currentCredentials = null;
  await getServices().tokens.clear();
}

async function rotateTokens(credentials: Credentials): Promise<void> {
  try {
    const { refreshToken } = credentials.tokens;
    credentials.tokens = await refreshTokens({ body: { refreshToken } });
    if (credentials === currentCredentials) await storeTokens(credentials.tokens);
  } catch (error) {
    // Only a refusal ends the session: after a lost reply the old refresh token still works.
    if (hasStatus(error, 401) && credentials === currentCredentials) expiryListener?.(error);
    throw error;
  } finally {
    credentials.pendingRefresh = null;
  }
}

/** Replaces `rejectedToken`. Concurrent callers share one refresh. */
export async function renewAccessToken(
  credentials: Credentials,
  rejectedToken: string,
): Promise<void> {
  if (credentials.tokens.accessToken !== rejectedToken) return;
  credentials.pendingRefresh ??= rotateTokens(credentials);
  await credentials.pendingRefresh;
}
