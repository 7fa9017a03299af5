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
