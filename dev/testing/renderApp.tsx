import { CommonActions } from "@react-navigation/native";
import { act, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { navigationRef } from "@/navigation/navigationRef";

import { createTestContext, type ContextOptions, type TestContext } from "./createTestContext";

type Options = ContextOptions & {
  /** The screen to open over Today. A tab is `["Tabs", { screen: "Study" }]`. */
  route?: [name: keyof ReactNavigation.RootParamList, params?: object];
  /** Adjusts the services before the app starts. */
  prepare?: (context: TestContext) => unknown;
};

/** Renders the whole app on test services. */
export async function renderApp({ route, prepare, ...contextOptions }: Options = {}) {
  const context = await createTestContext(contextOptions);
  await prepare?.(context);
  await render(<App services={context.services} />);
  if (route) {
    await screen.findByRole("tab", { name: "Today" });
    await act(() => navigationRef.dispatch(CommonActions.navigate(route[0], route[1])));
  }
  return context;
}
