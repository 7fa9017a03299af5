import { screen } from "@testing-library/react-native";

import { pressButton } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

import { COMPLETED_ROUTE } from "@/components/unit/__tests__/renderUnit";

describe("Course", () => {
  it("opens a unit from its tile, which counts completed lessons", async () => {
    await renderApp({ route: ["Tabs", { screen: "Course" }], routes: [COMPLETED_ROUTE] });

    await pressButton(/Meeting people.*1 of 2 lessons/);

    expect(await screen.findByText("Completed · 92")).toBeOnTheScreen();
  });
});
