import { screen, userEvent } from "@testing-library/react-native";

import { createErrorResponse, defineRoute } from "@dev/api/inMemoryApi";
import { pressButton } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

async function enterCredentials(email, password) {
  await userEvent.paste(await screen.findByLabelText("E-mail"), email);
  await userEvent.paste(screen.getByLabelText("Password"), password);
}

it("opens Onboarding after sign-up", async () => {
  await renderApp({ isSignedIn: false, routes: [defineRoute("GET", "/profile", () => null)] });
  await enterCredentials("sam@example.com", "correct horse");

  await pressButton("Start speaking");

  expect(await screen.findByText("How’s your Japanese?")).toBeOnTheScreen();
});

it("refuses a short password without a request", async () => {
  const { api } = await renderApp({ isSignedIn: false });
  await enterCredentials("sam@example.com", "short");

  await pressButton("Start speaking");

  expect(screen.getByText("Use at least 8 characters.")).toBeOnTheScreen();
  expect(api.listRequests("POST", "/auth/signup")).toEqual([]);
});

it("shows the server's message for wrong credentials", async () => {
  const response = createErrorResponse(401, "wrong_credentials", "Those details don’t match.");
  await renderApp({
    isSignedIn: false,
    routes: [defineRoute("POST", "/auth/login", () => response)],
  });
  await pressButton("I already have an account");
  await enterCredentials("sam@example.com", "wrong horse");

  await pressButton("Sign in");

  expect(await screen.findByText("Those details don’t match.")).toBeOnTheScreen();
});

it("offers Retry when the server is unreachable", async () => {
  const route = defineRoute("POST", "/auth/signup", () =>
    Promise.reject(new TypeError("fetch failed")),
  );
  await renderApp({ isSignedIn: false, routes: [route] });
  await enterCredentials("sam@example.com", "correct horse");

  await pressButton("Start speaking");

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("opens Today after a verified code", async () => {
  await renderApp({ isSignedIn: false });
  await enterCredentials(" Sam@Example.com ", "");
  await pressButton("E-mail me a code instead");
  await userEvent.paste(await screen.findByLabelText("Code"), "123456");

  await pressButton("Continue");

  expect(await screen.findByRole("tab", { name: "Today" })).toBeOnTheScreen();
});

it("saves the answers of Onboarding as the profile", async () => {
  const { api } = await renderApp({ routes: [defineRoute("GET", "/profile", () => null)] });
  for (const name of [/Intermediate/, /15 minutes/, /Casual/]) {
    await userEvent.press(await screen.findByRole("radio", { name }));
    await pressButton("Continue");
  }

  await pressButton("Remind me and start");

  await screen.findByRole("tab", { name: "Today" });
  expect(api.listRequests("PUT", "/profile")[0].body).toEqual({
    displayName: null,
    level: "intermediate",
    dailyGoalMin: 15,
    register: "casual",
    reminderTime: "19:00",
    timezone: "UTC",
  });
});
