import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { getServices } from "@/services/services";

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name }));
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressButton(name);
}

export async function enterText(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function expectText(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

/** Presses the record button, waits until the recorder runs, and releases it. */
export async function holdRecordButton(): Promise<void> {
  const button = await screen.findByRole("button", { name: "Hold to speak" });
  const start = jest.mocked(getServices().recorder.start);
  const startCount = start.mock.calls.length;
  await fireEvent(button, "pressIn");
  await waitFor(() => expect(start).toHaveBeenCalledTimes(startCount + 1));
  await fireEvent(button, "pressOut");
}
