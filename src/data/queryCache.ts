import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";
import type { z } from "zod";

import { getServices } from "@/services/services";

import {
  CATALOGUE_SCHEMAS,
  DUE_CARD_SCHEMAS,
  LEARNER_SCHEMAS,
  SAVED_PHRASE_SCHEMAS,
} from "./persistedQueries";
import { queryClient } from "./queryClient";

type Schemas = Record<string, z.ZodType>;
type CacheStorage = Parameters<typeof createAsyncStoragePersister>[0]["storage"];

/** A learner's records can exceed the 2 MB that Android reads from one AsyncStorage value. */
const fileStorage: CacheStorage = {
  getItem: async (path) => (await getServices().documents.findFile(path))?.blob.text(),
  setItem: (path, value) => getServices().documents.writeFile(path, value),
  removeItem: (path) => getServices().documents.removeFile(path),
};

/** Drops the entries that no longer match their schema; they are fetched again. */
function parseCache(json: string, schemas: Schemas): PersistedClient {
  const cache: PersistedClient = JSON.parse(json);
  const queries = cache.clientState.queries.filter(
    ({ queryKey, state }) => schemas[String(queryKey[0])]?.safeParse(state.data).success,
  );
  return { ...cache, clientState: { mutations: [], queries } };
}

function createCache(key: string, storage: CacheStorage, schemas: Schemas) {
  const persister = createAsyncStoragePersister({
    key,
    storage,
    deserialize: (json) => parseCache(json, schemas),
  });
  return { persister, schemas };
}

const CACHES = [
  createCache("catalogueCache", AsyncStorage, CATALOGUE_SCHEMAS),
  createCache("query-cache.json", fileStorage, LEARNER_SCHEMAS),
  createCache("due-cards.json", fileStorage, DUE_CARD_SCHEMAS),
  createCache("saved-phrases.json", fileStorage, SAVED_PHRASE_SCHEMAS),
];

export async function restoreQueryCache(): Promise<void> {
  for (const name of CACHES.flatMap(({ schemas }) => Object.keys(schemas))) {
    queryClient.setQueryDefaults([name], { gcTime: Infinity });
  }
  // The library removes an unreadable cache and then rejects; the app starts without it.
  await Promise.allSettled(
    CACHES.map(({ persister }) =>
      persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }),
    ),
  );
  await queryClient.invalidateQueries({ refetchType: "none" });
}

/**
 * Saves changes until the returned function is called. The library's own subscription would
 * serialise megabytes on the JavaScript thread for any query's event, such as a search.
 */
export function watchQueryCache(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === "updated" && event.action.type === "success";
    if (!hasNewData && event.type !== "removed") return;
    for (const { persister, schemas } of CACHES) {
      const isPersisted = ({ queryKey }: Query) => String(queryKey[0]) in schemas;
      if (!isPersisted(event.query)) continue;
      void persistQueryClientSave({
        queryClient,
        persister,
        dehydrateOptions: {
          shouldDehydrateQuery: (query) => isPersisted(query) && query.state.data !== undefined,
        },
      });
    }
  });
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await Promise.all(CACHES.map(({ persister }) => persister.removeClient()));
}
