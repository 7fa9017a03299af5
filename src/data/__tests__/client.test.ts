import { ACCOUNT, TOKENS } from "@dev/api/fixtures";
import { createErrorResponse, defineRoute } from "@dev/api/inMemoryApi";
import { createTestContext } from "@dev/testing/createTestContext";

import { clearCredentials, setExpiryListener } from "../credentials";
import { createUploadFetch } from "../client";
import { NetworkError } from "../errors";
import { getAccount } from "../generated";

const createUnauthenticatedResponse = () =>
  createErrorResponse(401, "unauthenticated", "Please sign in.");

function createExpiredContext(handleRefresh) {
  return createTestContext({
    routes: [
      defineRoute("GET", "/account", ({ accessToken }) =>
        accessToken === "access-2" ? ACCOUNT : createUnauthenticatedResponse(),
      ),
      defineRoute("POST", "/auth/refresh", handleRefresh),
    ],
  });
}

const rotateTokens = () => ({ ...TOKENS, accessToken: "access-2", refreshToken: "refresh-2" });

afterEach(() => jest.restoreAllMocks());

it("refreshes once for five requests in flight", async () => {
  const { api } = await createExpiredContext(rotateTokens);

  const accounts = await Promise.all(Array.from({ length: 5 }, () => getAccount()));

  expect(accounts).toEqual(Array(5).fill(ACCOUNT));
  expect(api.listRequests("POST", "/auth/refresh")).toHaveLength(1);
});

it("stays signed in when the reply to a refresh is lost", async () => {
  await createExpiredContext(
    jest.fn(rotateTokens).mockRejectedValueOnce(new TypeError("fetch failed")),
  );
  await expect(getAccount()).rejects.toBeInstanceOf(NetworkError);

  expect(await getAccount()).toEqual(ACCOUNT);
});

it("ends the session when the refresh token is refused", async () => {
  const expiryListener = jest.fn();
  setExpiryListener(expiryListener);
  await createExpiredContext(createUnauthenticatedResponse);

  await expect(getAccount()).rejects.toMatchObject({ status: 401 });

  expect(expiryListener).toHaveBeenCalledTimes(1);
});

it("gives up on a stalled request after 15 seconds", async () => {
  const { services } = await createTestContext();
  const timeoutController = new AbortController();
  jest.spyOn(AbortSignal, "timeout").mockReturnValue(timeoutController.signal);
  services.fetch = (_request, { signal }) =>
    new Promise((_resolve, reject) => {
      signal.addEventListener("abort", () => reject(signal.reason));
      timeoutController.abort();
    });

  await expect(getAccount()).rejects.toBeInstanceOf(NetworkError);

  expect(AbortSignal.timeout).toHaveBeenCalledWith(15_000);
});

it("allows the longest recording a minute to upload", async () => {
  await createTestContext();
  jest.spyOn(AbortSignal, "timeout");

  await getAccount({ fetch: createUploadFetch(480_000) });

  expect(AbortSignal.timeout).toHaveBeenCalledWith(60_000);
});

it("rejects a response that does not match the schema", async () => {
  await createTestContext({ routes: [defineRoute("GET", "/account", () => ({ id: 7 }))] });

  await expect(getAccount()).rejects.toMatchObject({ name: "ZodError" });
});

it("discards a reply that arrives after sign-out", async () => {
  const route = defineRoute("GET", "/account", () => clearCredentials().then(() => ACCOUNT));
  await createTestContext({ routes: [route] });

  await expect(getAccount()).rejects.toBeInstanceOf(NetworkError);
});
