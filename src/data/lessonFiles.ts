import type { FileStore } from "@/services/files";
import { getServices } from "@/services/services";
import { parseJson } from "@/storage/storedValue";

import { fetchAudioBytes, getAudioPath } from "./audio";
import type { LessonResponse } from "./generated";
import { zLessonResponse } from "./generated/zod.gen";

function getLessonPath(lessonId: string): string {
  return `lessons/${lessonId}.json`;
}

async function readLesson(store: FileStore, lessonId: string): Promise<LessonResponse | null> {
  const file = await store.findFile(getLessonPath(lessonId));
  // iOS rejects when the bytes are not UTF-8.
  return file && parseJson(await file.blob.text().catch(() => null), zLessonResponse);
}

/** Resolves to null if the lesson is not downloaded, or if its file is unreadable or invalid. */
export function readLessonFile(lessonId: string): Promise<LessonResponse | null> {
  return readLesson(getServices().documents, lessonId);
}

/** Resolves to the lesson as it was last opened online, unless the system has emptied the cache. */
export function readCachedLesson(lessonId: string): Promise<LessonResponse | null> {
  return readLesson(getServices().cache, lessonId);
}

/** Never rejects, because a lesson must open on a full phone too. */
export async function cacheLesson(lesson: LessonResponse): Promise<void> {
  await getServices()
    .cache.writeFile(getLessonPath(lesson.id), JSON.stringify(lesson))
    .catch(() => {});
}

/** Resolves to the size of the file in bytes. */
export async function writeLessonFile(lesson: LessonResponse): Promise<number> {
  const bytes = new TextEncoder().encode(JSON.stringify(lesson));
  await getServices().documents.writeFile(getLessonPath(lesson.id), bytes);
  return bytes.byteLength;
}

export function removeLessonFile(lessonId: string): Promise<void> {
  return getServices().documents.removeFile(getLessonPath(lessonId));
}

/** Fetches the clip only if the phone has no copy. Resolves to its size in bytes. */
export async function downloadClip(audioKey: string, signal: AbortSignal): Promise<number> {
  const { documents, cache } = getServices();
  const path = getAudioPath(audioKey);
  const downloadedFile = await documents.findFile(path);
  if (downloadedFile) return downloadedFile.blob.size;
  const cachedFile = await cache.findFile(path);
  // A copy, not a move, because a player may hold the cached file's URI.
  const bytes = cachedFile
    ? new Uint8Array(await cachedFile.blob.arrayBuffer())
    : await fetchAudioBytes(audioKey, signal);
  await documents.writeFile(path, bytes);
  return bytes.byteLength;
}

export async function removeClip(audioKey: string): Promise<void> {
  const { documents, cache } = getServices();
  const path = getAudioPath(audioKey);
  await Promise.all([documents.removeFile(path), cache.removeFile(path)]);
}
