import { format } from "date-fns/format";
import { z } from "zod";

import { createFetchWithTimeout } from "@/data/client";
import {
  deleteAccount,
  deleteRecordings,
  exportAccount,
  setPassword,
  type IdentityConfirmation,
  type PasswordRequest,
} from "@/data/generated";
import { attemptOperation } from "@/data/operations/attempts";
import { getServices } from "@/services/services";

import { markAttemptRead } from "./attempts";
import { useOutboxStore } from "./outbox/items";
import { discardWrite } from "./outbox/outbox";
import { dismissPasswordOffer, signOut, updateAccount, useSessionStore } from "./session";

const EXPORT_DIRECTORY = "export";
/** Three years of records are over 100,000 rows to send or delete, which can exceed 15 s. */
const ALL_RECORDS_TIMEOUT_MILLISECONDS = 120_000;
const allRecordsOptions = { fetch: createFetchWithTimeout(ALL_RECORDS_TIMEOUT_MILLISECONDS) };

export async function savePassword(body: PasswordRequest): Promise<void> {
  await setPassword({ body });
  dismissPasswordOffer();
  const { account } = useSessionStore.getState();
  if (account) await updateAccount({ ...account, hasPassword: true });
}

/** The file stays until the next export or sign-out, since the receiving app may read it late. */
export async function shareExport(): Promise<void> {
  const { cache, sharing } = getServices();
  // Read as text: years of records are tens of megabytes, which nothing here needs parsed.
  const content = z.string().parse(await exportAccount({ ...allRecordsOptions, parseAs: "text" }));
  const path = `${EXPORT_DIRECTORY}/hanaseba-${format(new Date(), "yyyy-MM-dd")}.json`;
  await cache.removeDirectory(EXPORT_DIRECTORY);
  await cache.writeFile(path, content);
  const file = await cache.findFile(path);
  if (!file) throw new Error(`Export ${path} is missing from the cache.`);
  await sharing.shareJsonFile(file.uri);
}

/** Also discards the recordings in the outbox, which would otherwise be uploaded afterwards. */
export async function eraseRecordings(): Promise<void> {
  await deleteRecordings(allRecordsOptions);
  for (const { id, kind, payload } of useOutboxStore.getState().items) {
    if (kind !== attemptOperation.kind) continue;
    if (!attemptOperation.schema.safeParse(payload).data?.recordingPath) continue;
    await discardWrite(id);
    markAttemptRead(id);
  }
}

export async function eraseAccount(body: IdentityConfirmation): Promise<void> {
  await deleteAccount({ ...allRecordsOptions, body });
  await signOut();
}
