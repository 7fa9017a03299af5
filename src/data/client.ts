import { getServices } from "@/services/services";

import { getCredentials, renewAccessToken } from "./credentials";
import { convertClientError, NetworkError } from "./errors";
import { client } from "./generated/client.gen";

const TIMEOUT_MILLISECONDS = 15_000;

/** The timeout also covers reading the response's body. */
function sendWithTimeout(request: Request): Promise<Response> {
  const signal = AbortSignal.any([request.signal, AbortSignal.timeout(TIMEOUT_MILLISECONDS)]);
  return getServices().fetch(request, { signal });
}

/** Repeats the request once with a fresh access token if the server rejects its token. */
async function sendRequest(input: RequestInfo | URL): Promise<Response> {
  const request = new Request(input);
  const credentials = getCredentials();
  const sentToken = request.headers.get("Authorization")?.replace("Bearer ", "");
  let response = await sendWithTimeout(request.clone());
  if (!sentToken || !credentials) return response;
  if (response.status === 401) {
    await renewAccessToken(credentials, sentToken);
    request.headers.set("Authorization", `Bearer ${credentials.tokens.accessToken}`);
    response = await sendWithTimeout(request);
  }
  // A reply that outlives its session would otherwise be cached for the next learner.
  if (getCredentials() !== credentials) throw new NetworkError();
  return response;
}

export function configureClient(): void {
  client.setConfig({
    baseUrl: getServices().apiUrl,
    fetch: sendRequest,
    auth: () => getCredentials()?.tokens.accessToken,
  });
  client.interceptors.error.clear();
  client.interceptors.error.use(convertClientError);
}
