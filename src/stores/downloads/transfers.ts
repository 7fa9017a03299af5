import PQueue from "p-queue";
import { create } from "zustand";

import { fetchLesson } from "@/data/catalogue";
import { ApiError, NetworkError } from "@/data/errors";
import { downloadClip, removeClip, removeLessonFile, writeLessonFile } from "@/data/lessonFiles";
import { queryClient } from "@/data/queryClient";
import { createLessonKanjiQuery } from "@/data/reviews";

import { useConnectionStore } from "../connection";
import { showToast } from "../toast";
import { getRecord, isDownloaded, saveRecord, updateDownloads, useDownloadsStore } from "./records";

export type Transfer = {
  controller: AbortController;
  /** From 0 to 1; null while the lesson waits in the queue. */
  fraction: number | null;
};

/** Leaves a connection, and the server's synthesiser, free for the clip that the learner taps. */
const CLIP_CONCURRENCY = 2;
const STORAGE_MESSAGE = "We couldn’t save that lesson. Check that your phone has space.";

/** One lesson at a time, so that the first is usable as early as possible. */
const lessonQueue = new PQueue({ concurrency: 1 });

/** The queued and running downloads, by lesson id. */
export const useTransfersStore = create<Record<string, Transfer | undefined>>(() => ({}));

function stopTransfer(lessonId: string): void {
  useTransfersStore.getState()[lessonId]?.controller.abort();
  useTransfersStore.setState({ [lessonId]: undefined });
}

/** Keeps the records, so that the downloads can resume. */
export function stopTransfers(): void {
  Object.keys(useTransfersStore.getState()).forEach(stopTransfer);
}

/** Lessons can share a clip, because its key is a hash of its content. */
async function removeUnusedClips(audioKeys: string[]): Promise<void> {
  const records = Object.values(useDownloadsStore.getState().records);
  const usedKeys = new Set(records.flatMap((record) => record.audioKeys));
  await Promise.all(audioKeys.filter((audioKey) => !usedKeys.has(audioKey)).map(removeClip));
}

/** Resolves to the total size in bytes. When it settles, no clip is still being written. */
async function downloadClips(
  audioKeys: string[],
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<number> {
  const clipQueue = new PQueue({ concurrency: CLIP_CONCURRENCY });
  const byteCounts: number[] = [];
  try {
    await clipQueue.addAll(
      audioKeys.map((audioKey) => async () => {
        if (signal.aborted) return;
        byteCounts.push(await downloadClip(audioKey, signal));
        if (!signal.aborted) onProgress(byteCounts.length / audioKeys.length);
      }),
    );
  } finally {
    clipQueue.clear();
    await clipQueue.onIdle();
  }
  return byteCounts.reduce((total, byteCount) => total + byteCount, 0);
}

/** The lesson's file is written last, so an earlier version plays until its successor is whole. */
async function transferLesson(lessonId: string, controller: AbortController): Promise<void> {
  const { signal } = controller;
  const setFraction = (fraction: number) =>
    useTransfersStore.setState({ [lessonId]: { controller, fraction } });
  setFraction(0);
  const lesson = await fetchLesson(lessonId, signal);
  if (signal.aborted) return;
  const allKeys = [...new Set([...(getRecord(lessonId)?.audioKeys ?? []), ...lesson.audioKeys])];
  try {
    await saveRecord(lessonId, { audioKeys: allKeys });
    const audioByteCount = await downloadClips(lesson.audioKeys, signal, setFraction);
    if (signal.aborted) return;
    const byteCount = audioByteCount + (await writeLessonFile(lesson));
    if (signal.aborted) return;
    const { contentVersion, audioKeys } = lesson;
    await saveRecord(lessonId, { contentVersion, audioKeys, byteCount });
    void queryClient.invalidateQueries({ queryKey: ["lesson", lessonId] });
    void queryClient.prefetchQuery(createLessonKanjiQuery(lessonId));
  } finally {
    if (!getRecord(lessonId)) await removeLessonFile(lessonId);
    await removeUnusedClips(allKeys);
  }
}

function reportFailure(error: unknown): void {
  const isRequestError = error instanceof ApiError || error instanceof NetworkError;
  showToast(isRequestError ? error.message : STORAGE_MESSAGE);
}

/** An automatic download starts only on Wi-Fi, and fails without a message. */
export async function downloadLesson(lessonId: string, { isAutomatic = false } = {}) {
  if (useTransfersStore.getState()[lessonId]) return;
  const controller = new AbortController();
  const { signal } = controller;
  useTransfersStore.setState({ [lessonId]: { controller, fraction: null } });
  try {
    await saveRecord(lessonId, {});
    await lessonQueue.add(
      async () => {
        if (signal.aborted || (isAutomatic && !useConnectionStore.getState().isWifi)) return;
        await transferLesson(lessonId, controller);
      },
      { priority: isAutomatic ? 0 : 1 },
    );
  } catch (error) {
    if (!signal.aborted && !isAutomatic) reportFailure(error);
  }
  if (!signal.aborted) stopTransfer(lessonId);
}

export async function removeDownloads(lessonIds: string[]): Promise<void> {
  lessonIds.forEach(stopTransfer);
  const audioKeys = lessonIds.flatMap((lessonId) => getRecord(lessonId)?.audioKeys ?? []);
  const remainingEntries = Object.entries(useDownloadsStore.getState().records).filter(
    ([lessonId]) => !lessonIds.includes(lessonId),
  );
  // Together, because on a full phone the write may need the space that the files free.
  await Promise.all([
    updateDownloads({ records: Object.fromEntries(remainingEntries) }),
    removeUnusedClips(audioKeys),
    ...lessonIds.map(removeLessonFile),
  ]);
}

/** Cancelling an update keeps the earlier version. */
export function cancelDownloads(lessonIds: string[]): Promise<void> {
  lessonIds.forEach(stopTransfer);
  return removeDownloads(lessonIds.filter((lessonId) => !isDownloaded(getRecord(lessonId))));
}
