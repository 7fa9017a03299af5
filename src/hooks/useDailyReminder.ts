import { useEffect } from "react";

import { getServices } from "@/services/services";

import { useProfile } from "./useProfile";

/** Keeps the local notification in step with the profile, and calls `onOpen` when it is tapped. */
export function useDailyReminder(onOpen: () => void): void {
  const reminderTime = useProfile()?.reminderTime;

  useEffect(() => {
    if (reminderTime === undefined) return;
    const { reminders } = getServices();
    void (reminderTime === null ? reminders.cancel() : reminders.schedule(reminderTime));
  }, [reminderTime]);

  useEffect(() => getServices().reminders.subscribe(onOpen), [onOpen]);
}
