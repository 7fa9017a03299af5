import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import type { Page } from "@playwright/test";

import { API_URL, SERVER_DIRECTORY, SERVER_ENVIRONMENT } from "./environment";

export const PASSWORD = "correct horse battery";

export function createEmail() {
  return `learner-${randomUUID()}@example.com`;
}

export function readMailedCode(email: string) {
  const mailPath = path.join(SERVER_ENVIRONMENT.HANASEBA_DATA_DIRECTORY, "mail", `${email}.txt`);
  return /\b\d{6}\b/.exec(readFileSync(mailPath, "utf8"))![0];
}

/** Runs a program of the server's environment against the test database. */
export async function runServerProgram(...command: string[]) {
  await promisify(execFile)("poetry", ["run", ...command], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...SERVER_ENVIRONMENT },
  });
}

export function runCommand(...commandArguments: string[]) {
  return runServerProgram("hanaseba", ...commandArguments);
}

async function sendRequest(method: string, route: string, body?: unknown, accessToken?: string) {
  const response = await fetch(`${API_URL}${route}`, {
    method,
    headers: { "Content-Type": "application/json", Authorization: `Bearer ${accessToken}` },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${method} ${route} answered ${response.status}: ${await response.text()}`);
  return response.status === 204 ? null : response.json();
}

/** Creates an account with a profile through the API. `callApi` then acts as that learner. */
export async function createLearner(profile = {}) {
  const email = createEmail();
  const session = await sendRequest("POST", "/auth/signup", { email, password: PASSWORD });
  const callApi = (method: string, route: string, body?: unknown) =>
    sendRequest(method, route, body, session.accessToken);
  const defaults = {
    displayName: "Sam",
    level: "beginner",
    dailyGoalMin: 10,
    register: "polite",
    timezone: "UTC",
  };
  await callApi("PUT", "/profile", { ...defaults, ...profile });
  return { email, callApi };
}

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await page.goto("/");
  await page.getByRole("button", { name: "I already have an account" }).click({ timeout: 90_000 });
  await page.getByLabel("E-mail", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("tab", { name: "Today" }).waitFor();
}
