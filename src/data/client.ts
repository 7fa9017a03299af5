import { getServices } from "@/services/services";

import { getCredentials, renewAccessToken } from "./credentials";
import { convertClientError, NetworkError } from "./errors";
import { client } from "./generated/client.gen";

const TIMEOUT_MILLISECONDS = 15_000;
/** 64 kbit/s. A fixed timeout would never let a long recording through a connection this slow. */
const SLOWEST_UPLOAD_BYTES_PER_MILLISECOND = 8;

/** The timeout also covers reading the response's body. */
function sendWithTimeout(request: Request, timeoutMilliseconds: number): Promise<Response> {
  const signal = AbortSignal.any([request.signal, AbortSignal.timeout(timeoutMilliseconds)]);
  return getServices().fetch(request, { signal });
}

/** Repeats the request once with a fresh access token if the server rejects its token. */
async function sendRequest(
  input: RequestInfo | URL,
  timeoutMilliseconds: number,
): Promise<Response> {
  const request = new Request(input);
  const credentials = getCredentials();
  const sentToken = request.headers.get("Authorization")?.replace("Bearer ", "");
  let response = await sendWithTimeout(request.clone(), timeoutMilliseconds);
  if (!sentToken || !credentials) return response;
  if (response.status === 401) {
    await renewAccessToken(credentials, sentToken);
    request.headers.set("Authorization", `Bearer ${credentials.tokens.accessToken}`);
    response = await sendWithTimeout(request, timeoutMilliseconds);
  }
  // A reply that outlives its session would otherwise be cached for the next learner.
  if (getCredentials() !== credentials) throw new NetworkError();
  return response;
}

export function createFetchWithTimeout(timeoutMilliseconds: number): typeof fetch {
  return (input) => sendRequest(input, timeoutMilliseconds);
}

/** The `fetch` option of an upload. Up to 120 kB, about 15 s of speech, it has the usual timeout. */
export function createUploadFetch(byteCount: number): typeof fetch {
  const uploadMilliseconds = Math.ceil(byteCount / SLOWEST_UPLOAD_BYTES_PER_MILLISECOND);
  return createFetchWithTimeout(Math.max(TIMEOUT_MILLISECONDS, uploadMilliseconds));
}

export function configureClient(): void {
  client.setConfig({
    baseUrl: getServices().apiUrl,
    fetch: createFetchWithTimeout(TIMEOUT_MILLISECONDS),
    auth: () => getCredentials()?.tokens.accessToken,
  });
  client.interceptors.error.clear();
  client.interceptors.error.use(convertClientError);
}
