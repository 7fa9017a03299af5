import { act } from "@testing-library/react-native";

import { submitRecording } from "@/stores/attempts";
import { createErrorResponse, defineRoute } from "@dev/api/inMemoryApi";
import { enterText, pressButton } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

export async function logIn() {
  await pressButton("I already have an account");
  await enterText("E-mail", "kim@example.com");
  await enterText("Password", "correct horse");
  await pressButton("Sign in");
}

/** Leaves a recording in the outbox: the upload route is unavailable. */
export async function renderWithQueuedRecording(route, routes = []) {
  const uploadRoute = defineRoute("POST", "/media", () =>
    createErrorResponse(503, "unavailable", "Try later."),
  );
  const context = await renderApp({ route: [route], routes: [uploadRoute, ...routes] });
  await act(() => submitRecording({ targetText: "はい" }, "file:///recording.m4a"));
  return context;
}

export function defineUnauthorisedRoute(
  method,
  path,
  code = "unauthenticated",
  message = "Sign in.",
) {
  return defineRoute(method, path, () => createErrorResponse(401, code, message));
}
