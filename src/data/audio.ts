import { onlineManager } from "@tanstack/react-query";
import PQueue from "p-queue";

import { getServices } from "@/services/services";

import { NetworkError } from "./errors";
import { getMedia } from "./generated";

/** Leaves bandwidth, and the server's synthesiser, free for the clip that the learner taps. */
const prefetchQueue = new PQueue({ concurrency: 1 });
const pendingFetches = new Map<string, Promise<void>>();

/** The path of a clip, both among downloads and in the cache. */
export function getAudioPath(audioKey: string): string {
  return `audio/${audioKey}`;
}

export async function fetchAudioBytes(audioKey: string, signal?: AbortSignal) {
  if (!onlineManager.isOnline()) throw new NetworkError();
  const content: unknown = await getMedia({
    path: { key: audioKey },
    parseAs: "arrayBuffer",
    signal,
  });
  return new Uint8Array(content as ArrayBuffer);
}

async function findAudioUri(audioKey: string): Promise<string | undefined> {
  const { documents, cache } = getServices();
  const path = getAudioPath(audioKey);
  return ((await documents.findFile(path)) ?? (await cache.findFile(path)))?.uri;
}

function cacheAudio(audioKey: string): Promise<void> {
  const pendingFetch =
    pendingFetches.get(audioKey) ??
    fetchAudioBytes(audioKey)
      .then((bytes) => getServices().cache.writeFile(getAudioPath(audioKey), bytes))
      .finally(() => pendingFetches.delete(audioKey));
  pendingFetches.set(audioKey, pendingFetch);
  return pendingFetch;
}

/** Resolves to a local file. Clips are tens of kilobytes, so none is streamed. */
export async function getAudioUri(audioKey: string): Promise<string> {
  const storedUri = await findAudioUri(audioKey);
  if (storedUri !== undefined) return storedUri;
  await cacheAudio(audioKey);
  const cachedUri = await findAudioUri(audioKey);
  if (cachedUri === undefined) throw new Error(`Audio ${audioKey} is missing from the cache.`);
  return cachedUri;
}

/** Replaces the pending prefetches. A failure is reported when the clip is played. */
export function prefetchAudio(audioKeys: readonly string[]): void {
  prefetchQueue.clear();
  for (const audioKey of audioKeys) prefetchQueue.add(() => getAudioUri(audioKey)).catch(() => {});
}
