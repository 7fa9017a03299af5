import type { AudioRecorder } from "expo-audio";
import { Paths } from "expo-file-system";
import { AccessibilityInfo, Linking } from "react-native";

import { createFileStore } from "./files";
import { network } from "./network";
import { createPlayer } from "./player";
import { createPlaylist } from "./playlist";
import { createRecorder } from "./recorder";
import { reminders } from "./reminders";
import type { Services } from "./services";
import { sharing } from "./sharing";
import { TimePicker } from "./TimePicker";
import { tokens } from "./tokens";

type EntryServices = Pick<Services, "apiUrl" | "termsUrl" | "privacyUrl" | "billing">;

export function createPhoneServices(
  entryServices: EntryServices,
  audioRecorder: AudioRecorder,
): Services {
  return {
    ...entryServices,
    fetch: (input, init) => fetch(input, init),
    createWebSocket: (url) => new WebSocket(url),
    network,
    tokens,
    documents: createFileStore(() => Paths.document),
    cache: createFileStore(() => Paths.cache),
    recorder: createRecorder(audioRecorder),
    player: createPlayer(),
    createPlaylist,
    reminders,
    sharing,
    openSystemSettings: () => Linking.openSettings(),
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    TimePicker,
  };
}
