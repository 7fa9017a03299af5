import type { Network } from "@/services/network";
import type { MicrophonePermission } from "@/services/recorder";
import type { Services } from "@/services/services";
import type { TimePickerProps } from "@/services/TimePicker";
import { useAppTheme } from "@/theme/theme";

import { createBrowserFileStore } from "./files";

const TOKENS_KEY = "dev.tokens";
const PERMISSIONS: Record<PermissionState, MicrophonePermission> = {
  granted: "granted",
  denied: "denied",
  prompt: "undetermined",
};

/** End-to-end tests set `hanasebaApiUrl`, so that one bundle serves any API. */
export function getBrowserApiUrl(port: string): string {
  const { hanasebaApiUrl } = globalThis as { hanasebaApiUrl?: string };
  return hanasebaApiUrl ?? `http://${location.hostname}:${port}`;
}

const getConnection = () => ({
  isOnline: navigator.onLine,
  // Automated runs skip the automatic download, whose synthesis would compete with the test.
  isWifi: navigator.onLine && !navigator.webdriver,
});

const network: Network = {
  getConnection: async () => getConnection(),
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ["online", "offline"]) {
      addEventListener(eventName, () => listener(getConnection()), { signal: controller.signal });
    }
    return () => controller.abort();
  },
};

function BrowserTimePicker({ label, time, onChange }: TimePickerProps) {
  const { colors, dark } = useAppTheme();
  return (
    <input
      type="time"
      aria-label={label}
      value={time}
      onChange={({ target }) => target.value !== "" && onChange(target.value)}
      style={{
        font: "600 16px sans-serif",
        padding: 10,
        border: 0,
        borderRadius: 8,
        color: colors.primary,
        background: colors.primaryContainer,
        colorScheme: dark ? "dark" : "light",
      }}
    />
  );
}

/** A multiline TextInput grows with its text on a phone; a textarea keeps two rows by default. */
export function addBrowserStyles() {
  const style = document.createElement("style");
  style.textContent = "textarea { field-sizing: content; }";
  document.head.append(style);
}

/** Replaces the services whose native modules throw, or draw nothing, in a browser. */
export function addBrowserStandIns(services: Services): Services {
  return {
    ...services,
    network,
    // sessionStorage would sign the learner out with each new tab.
    tokens: {
      read: async () => localStorage.getItem(TOKENS_KEY),
      write: async (value) => localStorage.setItem(TOKENS_KEY, value),
      clear: async () => localStorage.removeItem(TOKENS_KEY),
    },
    documents: createBrowserFileStore("documents"),
    cache: createBrowserFileStore("cache"),
    recorder: {
      ...services.recorder,
      // expo-audio's own check prompts in a browser.
      getPermission: async () =>
        PERMISSIONS[(await navigator.permissions.query({ name: "microphone" })).state],
    },
    reminders: {
      requestPermission: async () => true,
      schedule: async (time) => console.info(`Daily reminder scheduled for ${time}.`),
      cancel: async () => console.info("Daily reminder cancelled."),
      subscribe: () => () => {},
    },
    sharing: {
      shareJsonFile: async (href) =>
        Object.assign(document.createElement("a"), { href, download: "hanaseba.json" }).click(),
    },
    openSystemSettings: async () => alert("Allow the microphone in the browser's site settings."),
    // react-native-web always reports a screen reader.
    isScreenReaderEnabled: async () => false,
    TimePicker: BrowserTimePicker,
  };
}
