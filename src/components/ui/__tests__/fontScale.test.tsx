import { screen } from "@testing-library/react-native";

import { renderStep } from "@/components/lesson-player/__tests__/renderStep";
import { pressButton } from "@dev/testing/actions";

async function findScaleLimit(text) {
  return (await screen.findByText(text)).props.maxFontSizeMultiplier;
}

it("lets a screen's content grow to 200%", async () => {
  await renderStep("listen");

  expect(await findScaleLimit("Show transcript")).toBe(2);
});

it("limits a footer to 150%", async () => {
  await renderStep("listen");

  expect(await findScaleLimit("Continue")).toBe(1.5);
});

it("lifts the header's limit in a sheet that opens from it", async () => {
  await renderStep("listen");

  await pressButton("Text and audio");

  expect(await findScaleLimit("Show romaji")).toBe(2);
});
