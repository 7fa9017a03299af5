import { screen } from "@testing-library/react-native";

import { renderApp } from "@dev/testing/renderApp";

describe("Today", () => {
  it("greets a beginner in romaji", async () => {
    await renderApp();

    expect(await screen.findByText(/^(Ohayō|Konnichiwa|Konbanwa)/)).toBeOnTheScreen();
  });
});
