import { useEffect } from "react";

import { useConnectionStore } from "@/stores/connection";
import { removeRetiredDownloads, startAutomaticDownloads } from "@/stores/downloads/automatic";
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

  useEffect(() => stopTransfers, []);
}
