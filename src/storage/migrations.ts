import { z } from "zod";

import { getServices } from "@/services/services";

import { createStoredValue } from "./storedValue";

type Migration = () => Promise<void>;

const FIRST_VERSION = 1;

/** Due cards and saved phrases got files of their own. A cache ignores the others' entries. */
async function splitQueryCache(): Promise<void> {
  const { documents } = getServices();
  try {
    const json = await (await documents.findFile("query-cache.json"))?.blob.text();
    if (json === undefined) return;
    await documents.writeFile("due-cards.json", json);
    await documents.writeFile("saved-phrases.json", json);
  } catch {
    // A full disk must not stop the launch. Both lists are fetched again.
  }
}

/** The entry at index n converts stored data from version n + 1 to n + 2. Only append. */
const MIGRATIONS: Migration[] = [splitQueryCache];

const storedVersion = createStoredValue("storageVersion", z.number().int());

/** Records the version after each migration, so that an interrupted upgrade resumes. */
export async function migrateStorage(migrations = MIGRATIONS): Promise<void> {
  const latestVersion = FIRST_VERSION + migrations.length;
  let version = await storedVersion.read();
  if (version === null) return storedVersion.write(latestVersion);
  for (const migrate of migrations.slice(version - FIRST_VERSION)) {
    await migrate();
    version += 1;
    await storedVersion.write(version);
  }
}
