import { useEffect } from "react";

import { useConnectionStore } from "@/stores/connection";
import {
  removeRetiredDownloads,
  startAutomaticDownloads,
  verifyDownload,
} from "@/stores/downloads/automatic";
import { useDownloadsStore } from "@/stores/downloads/records";
import { stopTransfers } from "@/stores/downloads/transfers";

import { useCourse } from "./useCourse";

/** Keeps the downloads in step with the course while a learner is signed in. */
export function useDownloadSync(): void {
  const course = useCourse().data;
  const isOnWifi = useConnectionStore(({ isOnline, isWifi }) => isOnline && isWifi);
  const isAutomaticEnabled = useDownloadsStore((state) => state.isAutomaticEnabled);

  useEffect(() => {
    if (!course) return;
    removeRetiredDownloads(course.units);
    if (isOnWifi) startAutomaticDownloads(course.units, course.nextLesson?.lesson);
  }, [course, isOnWifi, isAutomaticEnabled]);

  // Validating every download would slow the launch; this is the one that is opened next.
  const nextLessonId = course?.nextLesson?.lesson.id;
  useEffect(() => {
    if (nextLessonId) void verifyDownload(nextLessonId);
  }, [nextLessonId]);

  useEffect(() => stopTransfers, []);
}
