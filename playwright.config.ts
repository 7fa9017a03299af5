import { execFileSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

import { API_URL, SERVER_ENVIRONMENT, WEB_PORT } from "./e2e/support/environment";

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();

export const API_SERVER = {
  command: "poetry run python -m dev",
  cwd: "server",
  env: SERVER_ENVIRONMENT,
  url: `${API_URL}/ready`,
  timeout: 300_000,
  reuseExistingServer: true,
  gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
} as const;

export default defineConfig({
  testDir: "e2e",
  outputDir: `${SERVER_ENVIRONMENT.HANASEBA_DATA_DIRECTORY}-results`,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  reporter: "list",
  projects: [
    { name: "acceptance", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "screenshots/*.screens.ts", timeout: 600_000 },
  ],
  use: {
    baseURL: `http://localhost:${WEB_PORT}`,
    viewport: { width: 390, height: 844 },
    permissions: ["microphone"],
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: chromiumPath,
      args: ["--autoplay-policy=no-user-gesture-required"],
    },
  },
  webServer: [
    API_SERVER,
    {
      command: `expo start dev --port ${WEB_PORT}`,
      env: { CI: "1", EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
      // Waiting for the bundle itself keeps its build out of the first test's time.
      url: `http://localhost:${WEB_PORT}/dev/index.tsx.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
      timeout: 400_000,
      reuseExistingServer: true,
    },
  ],
});
