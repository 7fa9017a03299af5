import * as Notifications from "expo-notifications";

import { parseTime } from "@/utils/time";

export type Reminders = {
  /** Shows the system prompt if it has not been answered. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces the daily reminder. `time` is local, as "HH:mm". */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  /** Calls `listener` when the reminder is tapped. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
};

const REMINDER_ID = "daily-reminder";

/** Android needs the channel before it prompts or schedules; on iOS the call does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name: "Daily reminder",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const reminders: Reminders = {
  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async schedule(time) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title: "Time for a little Japanese", body: "A few minutes out loud is enough." },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        ...parseTime(time),
      },
    });
  },
  cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
  subscribe(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};
