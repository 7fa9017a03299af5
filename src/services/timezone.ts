import { getCalendars } from "expo-localization";

export function getTimezone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}
