import type { CourseLesson, CourseUnit } from "@/data/course";
import { readLessonFile } from "@/data/lessonFiles";

import {
  getRecord,
  isCurrent,
  isDownloaded,
  saveRecord,
  updateDownloads,
  useDownloadsStore,
} from "./records";
import { downloadLesson, removeDownloads } from "./transfers";

/** Fetches the next lesson, resumes interrupted downloads and refreshes changed ones. */
export function startAutomaticDownloads(
  units: CourseUnit[],
  nextLesson: CourseLesson | undefined,
): void {
  const { records, isAutomaticEnabled, lastAutomaticLessonId } = useDownloadsStore.getState();
  const lessons = units.flatMap((unit) => unit.lessons).filter(({ id }) => id in records);
  const isNextLessonDue =
    nextLesson && nextLesson.status !== "locked" && nextLesson.id !== lastAutomaticLessonId;
  if (isAutomaticEnabled && isNextLessonDue) {
    void updateDownloads({ lastAutomaticLessonId: nextLesson.id });
    lessons.unshift(nextLesson);
  }
  for (const lesson of lessons) {
    if (lesson.status !== "locked" && !isCurrent(records[lesson.id], lesson))
      void downloadLesson(lesson.id, { isAutomatic: true });
  }
}

/** Marks a download as interrupted if its lesson file is missing or fails validation. */
export async function verifyDownload(lessonId: string): Promise<void> {
  const record = getRecord(lessonId);
  if (!isDownloaded(record) || (await readLessonFile(lessonId))) return;
  if (getRecord(lessonId) === record) await saveRecord(lessonId, { contentVersion: null });
}

/** A lesson that has left the catalogue has no row from which the learner could remove it. */
export function removeRetiredDownloads(units: CourseUnit[]): void {
  const lessonIds = new Set(units.flatMap(({ lessons }) => lessons.map(({ id }) => id)));
  const retiredIds = Object.keys(useDownloadsStore.getState().records).filter(
    (lessonId) => !lessonIds.has(lessonId),
  );
  if (retiredIds.length > 0) void removeDownloads(retiredIds);
}
