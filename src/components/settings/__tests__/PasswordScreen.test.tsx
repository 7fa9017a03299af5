import { screen } from "@testing-library/react-native";

import { ACCOUNT, SIGN_IN } from "@dev/api/fixtures";
import { defineRoute } from "@dev/api/inMemoryApi";
import { enterText, pressButton } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

import { logIn } from "./accountActions";

describe("the password", () => {
  async function submitNewPassword() {
    await enterText("New password", "a new passphrase");
    await pressButton("Save password");
  }

  it("shows a wrong current password beside its field", async () => {
    await renderApp({ route: ["Password"] });
    await submitNewPassword();
    await enterText("Current password", "wrong horse");

    await pressButton("Confirm and save");

    expect(await screen.findByText("That password isn't right.")).toBeOnTheScreen();
  });

  it("can be changed with a mailed code", async () => {
    const { api } = await renderApp({ route: ["Password"] });
    await submitNewPassword();
    await pressButton("E-mail me a code");
    await enterText("Code", "123456");

    await pressButton("Confirm and save");

    await screen.findByText("Your new password is saved.");
    expect(api.listRequests("PUT", "/account/password").at(-1).body).toEqual({
      code: "123456",
      newPassword: "a new passphrase",
    });
  });

  it("is offered on Today after a sign-in cleared it, until one is set", async () => {
    const account = { ...ACCOUNT, hasPassword: false };
    const routes = [
      defineRoute("POST", "/auth/login", () => ({ ...SIGN_IN, account, wasPasswordCleared: true })),
      defineRoute("PUT", "/account/password", () => {}),
    ];
    await renderApp({ isSignedIn: false, routes });
    await logIn();
    await pressButton("Set a password");

    await submitNewPassword();

    await screen.findByText("Your new password is saved.");
    expect(screen.queryByText("Choose a new password?")).toBeNull();
  });
});
