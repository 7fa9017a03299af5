import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { createListeningRoutes } from "@dev/api/listening";
import { pressButton } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

describe("Kana chart", () => {
  it("explains the small っ that feedback mentions", async () => {
    await renderApp({ routes: createListeningRoutes(), route: ["KanaChart"] });

    expect(await screen.findByText("Small っ is a silent beat")).toBeOnTheScreen();
  });

  it("plays a katakana for a free learner", async () => {
    const { services } = await renderApp({ routes: createListeningRoutes(), route: ["KanaChart"] });

    await userEvent.press(await screen.findByRole("radio", { name: /Katakana/ }));
    await pressButton("ヤ, ya");

    await waitFor(() =>
      expect(services.player.play.mock.calls.map(([uri]) => uri)).toEqual(["file:///audio/ya.m4a"]),
    );
  });
});
