import AsyncStorage from "@react-native-async-storage/async-storage";

import { configureClient } from "@/data/client";
import { saveCredentials } from "@/data/credentials";
import { setServices } from "@/services/services";

import { createDefaultRoutes } from "../api/defaultRoutes";
import { ACCOUNT, TOKENS } from "../api/fixtures";
import { createInMemoryApi, type Route } from "../api/inMemoryApi";
import { createTestServices } from "./createTestServices";

export type ContextOptions = { routes?: Route[]; isSignedIn?: boolean };
export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** Installs test services and an in-memory API, in which `routes` override the defaults. */
export async function createTestContext({ routes = [], isSignedIn = true }: ContextOptions = {}) {
  const api = createInMemoryApi([...createDefaultRoutes(), ...routes]);
  const services = createTestServices(api.fetch);
  setServices(services);
  configureClient();
  if (isSignedIn) {
    await saveCredentials(TOKENS);
    await AsyncStorage.setItem("account", JSON.stringify(ACCOUNT));
  }
  return { api, services };
}
