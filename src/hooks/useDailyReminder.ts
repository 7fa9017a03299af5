import { useEffect } from "react";

import { getServices } from "@/services/services";

import { useProfile } from "./useProfile";

/** Keeps the local notification in step with the profile, and calls `onOpen` when it is tapped. */
export function useDailyReminder(onOpen: () => void): void {
  const reminderTime = useProfile()?.reminderTime;

  useEffect(() => {
    if (reminderTime === undefined) return;
    const { reminders } = getServices();
    if (reminderTime === null) return void reminders.cancel();
    // A learner who signs in on a new phone has a reminder time, but has not been asked yet.
    let isCurrent = true;
    void reminders.requestPermission().then(async (isGranted) => {
      if (isGranted && isCurrent) await reminders.schedule(reminderTime);
    });
    return () => {
      isCurrent = false;
    };
  }, [reminderTime]);

  useEffect(() => getServices().reminders.subscribe(onOpen), [onOpen]);
}
