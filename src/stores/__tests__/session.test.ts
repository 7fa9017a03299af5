import AsyncStorage from "@react-native-async-storage/async-storage";

import { profileOperation } from "@/data/operations/learner";
import { restoreQueryCache } from "@/data/queryCache";
import { queryClient } from "@/data/queryClient";
import { migrateStorage } from "@/storage/migrations";
import { ACCOUNT, createId, PROFILE, SIGN_IN } from "@dev/api/fixtures";
import { createTestContext } from "@dev/testing/createTestContext";

import { loadOutbox, useOutboxStore } from "../outbox/items";
import { queueWrite } from "../outbox/outbox";
import { signOut, startSession } from "../session";

async function createContextWithQueuedWork() {
  const context = await createTestContext();
  await loadOutbox();
  await queueWrite(profileOperation, PROFILE);
  await context.services.documents.writeFile("recordings/1.m4a", "audio");
  return context;
}

function serialiseCache(queries) {
  const dehydratedQueries = Object.entries(queries).map(([name, data]) => ({
    queryKey: [name],
    queryHash: JSON.stringify([name]),
    state: { data, dataUpdatedAt: 1, status: "success" },
  }));
  return JSON.stringify({ buster: "", timestamp: 1, clientState: { queries: dehydratedQueries } });
}

describe("accounts on one phone", () => {
  it("keeps queued work when the same learner signs in again", async () => {
    await createContextWithQueuedWork();

    await startSession(SIGN_IN);

    expect(useOutboxStore.getState().items).toHaveLength(1);
  });

  it("erases queued work when another learner signs in", async () => {
    const { services } = await createContextWithQueuedWork();

    await startSession({ ...SIGN_IN, account: { ...ACCOUNT, id: createId(9) } });

    expect(useOutboxStore.getState().items).toEqual([]);
    expect(services.documents.files.has("recordings/1.m4a")).toBe(false);
  });

  it("leaves only the storage version after sign-out", async () => {
    const { services } = await createContextWithQueuedWork();

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual(["storageVersion"]);
    expect(await services.tokens.read()).toBeNull();
  });
});

describe("stored data", () => {
  it("drops an unreadable cache without touching the outbox", async () => {
    await createContextWithQueuedWork();
    await AsyncStorage.setItem("catalogueCache", "{truncated");
    jest.spyOn(console, "error").mockImplementationOnce(() => {});
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});

    await restoreQueryCache();

    expect(await AsyncStorage.getAllKeys()).toEqual(["account", "outbox"]);
  });

  it("restores only the cached queries that match their schema", async () => {
    const { services } = await createTestContext();
    await services.documents.writeFile(
      "query-cache.json",
      serialiseCache({ profile: PROFILE, today: { streak: "many" } }),
    );

    await restoreQueryCache();

    expect(
      queryClient
        .getQueryCache()
        .getAll()
        .map(({ queryKey }) => queryKey),
    ).toEqual([["profile"]]);
  });

  it("restores the due cards and saved phrases of storage version 1", async () => {
    const { services } = await createTestContext();
    const dueCards = { cards: [], kanji: [], cardCount: 7, omittedDueCount: 0 };
    await AsyncStorage.setItem("storageVersion", "1");
    await services.documents.writeFile(
      "query-cache.json",
      serialiseCache({ dueCards, savedPhrases: [] }),
    );

    await migrateStorage();
    await restoreQueryCache();

    expect(queryClient.getQueryData(["dueCards"])).toEqual(dueCards);
    expect(queryClient.getQueryData(["savedPhrases"])).toEqual([]);
  });

  it("finishes migrating on a full disk", async () => {
    const { services } = await createTestContext();
    await AsyncStorage.setItem("storageVersion", "1");
    await services.documents.writeFile("query-cache.json", serialiseCache({ savedPhrases: [] }));
    jest.spyOn(services.documents, "writeFile").mockRejectedValue(new Error("No space left"));

    await expect(migrateStorage()).resolves.toBeUndefined();
  });

  it("runs only the migrations after the stored version", async () => {
    const migrations = [jest.fn(), jest.fn()];
    await AsyncStorage.setItem("storageVersion", "2");

    await migrateStorage(migrations);

    expect(migrations.map(({ mock }) => mock.calls.length)).toEqual([0, 1]);
  });

  it("runs no migration on a new installation", async () => {
    const migration = jest.fn();

    await migrateStorage([migration]);

    expect(migration).not.toHaveBeenCalled();
  });
});
