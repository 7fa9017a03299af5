import { z } from "zod";
import { create } from "zustand";

import type { LessonSummary } from "@/data/generated";
import { createStoredValue } from "@/storage/storedValue";

const recordSchema = z.object({
  /** Null until every file of the lesson is on the phone. */
  contentVersion: z.string().nullable(),
  /** Recorded before the clips are fetched, so that an interrupted download can be removed. */
  audioKeys: z.array(z.string()),
  byteCount: z.number(),
});

const downloadsSchema = z.object({
  records: z.record(z.string(), recordSchema).default({}),
  isAutomaticEnabled: z.boolean().default(true),
  /** Each next lesson is requested once, so that removing it is not undone. */
  lastAutomaticLessonId: z.string().nullable().default(null),
});

type Downloads = z.infer<typeof downloadsSchema>;
export type DownloadRecord = z.infer<typeof recordSchema>;

const DEFAULT_DOWNLOADS = downloadsSchema.parse({});
const storedDownloads = createStoredValue("downloads", downloadsSchema);

export const useDownloadsStore = create<Downloads>(() => DEFAULT_DOWNLOADS);

export async function loadDownloads(): Promise<void> {
  useDownloadsStore.setState((await storedDownloads.read()) ?? DEFAULT_DOWNLOADS);
}

/** Applies `changes` at once, and resolves when the result is stored. */
export function updateDownloads(changes: Partial<Downloads>): Promise<void> {
  useDownloadsStore.setState(changes);
  return storedDownloads.write(useDownloadsStore.getState());
}

export function getRecord(lessonId: string): DownloadRecord | undefined {
  return useDownloadsStore.getState().records[lessonId];
}

export function saveRecord(lessonId: string, changes: Partial<DownloadRecord>): Promise<void> {
  const { records } = useDownloadsStore.getState();
  const record = records[lessonId] ?? { contentVersion: null, audioKeys: [], byteCount: 0 };
  return updateDownloads({ records: { ...records, [lessonId]: { ...record, ...changes } } });
}

/** Whether the lesson plays offline. Its download may be of an earlier version. */
export function isDownloaded(record: DownloadRecord | undefined): boolean {
  return record !== undefined && record.contentVersion !== null;
}

export function isCurrent(record: DownloadRecord | undefined, lesson: LessonSummary): boolean {
  return record?.contentVersion === lesson.contentVersion;
}
