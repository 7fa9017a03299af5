import { waitFor } from "@testing-library/react-native";

import { createTestContext } from "@dev/testing/createTestContext";

import { watchQueryCache } from "../queryCache";
import { queryClient } from "../queryClient";

it("saves only when the data of a persisted query changes", async () => {
  const { services } = await createTestContext();
  const writeFile = jest.spyOn(services.documents, "writeFile");
  const stopWatching = watchQueryCache();

  queryClient.setQueryData(["dictionarySearch", "mizu"], { matches: [] });
  await new Promise((resolve) => setTimeout(resolve));
  queryClient.setQueryData(["progress"], []);
  await waitFor(() => expect(writeFile).toHaveBeenCalled());
  stopWatching();

  const { queries } = JSON.parse(writeFile.mock.calls[0][1]).clientState;
  expect(queries.map(({ queryKey }) => queryKey)).toEqual([["progress"]]);
});

it("leaves the saved phrases' file alone when another query changes", async () => {
  const { services } = await createTestContext();
  queryClient.setQueryData(["savedPhrases"], []);
  const writeFile = jest.spyOn(services.documents, "writeFile");
  const stopWatching = watchQueryCache();

  queryClient.setQueryData(["progress"], []);
  await waitFor(() => expect(writeFile).toHaveBeenCalled(), { timeout: 10_000 });
  stopWatching();

  expect(writeFile.mock.calls).toEqual([
    ["query-cache.json", expect.not.stringContaining("savedPhrases")],
  ]);
});
