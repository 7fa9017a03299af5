import { screen } from "@testing-library/react-native";

import { FREE_UNIT, PROGRESS } from "@dev/api/course";
import { defineRoute } from "@dev/api/inMemoryApi";
import { pressButton } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

export const COMPLETED_ROUTE = defineRoute("GET", "/progress", () => [
  { ...PROGRESS, state: "completed", stepIndex: 6, score: 92 },
]);

export function renderUnit(unit, options = {}) {
  return renderApp({ route: ["Unit", { unitId: unit.id }], ...options });
}

export async function downloadUnit(options = {}) {
  const context = await renderUnit(FREE_UNIT, options);
  await pressButton("Download all");
  await screen.findByText("2 of 2 downloaded");
  return context;
}
