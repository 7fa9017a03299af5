import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { LESSON } from "@dev/api/course";
import { renderApp } from "@dev/testing/renderApp";

import { progressOperation } from "../operations/learner";
import { savedPhrasesQuery } from "../phrases";
import { queryClient } from "../queryClient";

async function renderIdleApp() {
  const { api } = await renderApp();
  await screen.findByRole("button", { name: /^Next lesson/ });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const countFetches = async (url) => {
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    return api.listRequests("GET", url).length;
  };
  return { countFetches };
}

function sendProgress(state) {
  return act(() => progressOperation.send([{ lessonId: LESSON.id, state, stepIndex: 1 }]));
}

async function openStudyWithStalePhrases() {
  await act(() => queryClient.invalidateQueries({ ...savedPhrasesQuery, refetchType: "none" }));
  await userEvent.press(screen.getByRole("tab", { name: "Study" }));
}

it("does not fetch the progress list again after a lesson step", async () => {
  const { countFetches } = await renderIdleApp();

  await sendProgress("in_progress");

  expect(await countFetches("/progress")).toBe(1);
});

it("fetches the due cards again after a completed lesson", async () => {
  const { countFetches } = await renderIdleApp();

  await sendProgress("completed");

  expect(await countFetches("/review/due")).toBe(2);
});

it("does not fetch the catalogue again after a completed lesson", async () => {
  const { countFetches } = await renderIdleApp();

  await sendProgress("completed");

  expect(await countFetches("/catalogue/units")).toBe(1);
});

it("does not fetch stale saved phrases for the Study tab's count", async () => {
  const { countFetches } = await renderIdleApp();

  await openStudyWithStalePhrases();

  expect(await countFetches("/saved-phrases")).toBe(1);
});

it("fetches stale saved phrases when the phrasebook opens", async () => {
  const { countFetches } = await renderIdleApp();
  await openStudyWithStalePhrases();

  await userEvent.press(await screen.findByRole("button", { name: /Phrasebook/ }));

  expect(await countFetches("/saved-phrases")).toBe(2);
});
