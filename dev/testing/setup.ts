import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";

import { queryClient } from "@/data/queryClient";
import { setTypingPreferred } from "@/stores/microphone";
import { dismissToast } from "@/stores/toast";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => ({
  randomUUID: () => jest.requireActual("node:crypto").randomUUID(),
}));
jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "UTC" }] }));

configure({ asyncUtilTimeout: 10_000 });

// TanStack's garbage collection and throttled saves would keep Jest's worker alive after its tests.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  await AsyncStorage.clear();
  queryClient.clear();
  focusManager.setFocused(true);
  dismissToast();
  setTypingPreferred(false);
});
