import { screen } from "@testing-library/react-native";

import { defineRoute } from "@dev/api/inMemoryApi";
import { renderApp } from "@dev/testing/renderApp";

describe("Today", () => {
  it("greets a beginner in romaji", async () => {
    await renderApp();

    expect(await screen.findByText(/^(Ohayō|Konnichiwa|Konbanwa)/)).toBeOnTheScreen();
  });

  it("says that an empty course is unpublished, not complete", async () => {
    await renderApp({ routes: [defineRoute("GET", "/catalogue/units", () => [])] });

    expect(await screen.findByText("No lessons yet")).toBeOnTheScreen();
    expect(screen.queryByText("Course complete")).toBeNull();
  });
});
