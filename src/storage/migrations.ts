import { z } from "zod";

import { createStoredValue } from "./storedValue";

type Migration = () => Promise<void>;

const FIRST_VERSION = 1;

/** The entry at index n converts stored data from version n + 1 to n + 2. Only append. */
const MIGRATIONS: Migration[] = [];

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
