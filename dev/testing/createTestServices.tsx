import { TextInput } from "react-native";

import type { FileStore } from "@/services/files";
import type { Connection } from "@/services/network";
import type { MicrophonePermission } from "@/services/recorder";
import type { Services } from "@/services/services";
import type { TimePickerProps } from "@/services/TimePicker";

import { createFakeBilling } from "../billing.fake";
import { createTestPlaylist } from "./createTestPlaylist";

function createMemoryFileStore(): FileStore & { files: Map<string, Blob> } {
  const files = new Map<string, Blob>();
  return {
    files,
    writeFile: async (path, content) => void files.set(path, new Blob([content])),
    importFile: async (sourceUri, path) => void files.set(path, new Blob([sourceUri])),
    async findFile(path) {
      const blob = files.get(path);
      return blob ? { uri: `file:///${path}`, blob } : null;
    },
    removeFile: async (path) => void files.delete(path),
    async removeDirectory(path) {
      for (const filePath of files.keys())
        if (filePath.startsWith(`${path}/`)) files.delete(filePath);
    },
    removeAll: async () => files.clear(),
  };
}

function createTestNetwork() {
  const listeners = new Set<(connection: Connection) => void>();
  let currentConnection = { isOnline: true, isWifi: false };
  return {
    getConnection: async () => currentConnection,
    subscribe(listener: (connection: Connection) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setConnection(changes: Partial<Connection>) {
      currentConnection = { ...currentConnection, ...changes };
      listeners.forEach((listener) => listener(currentConnection));
    },
  };
}

/** By default it reports two seconds of audible speech. */
function createTestRecorder() {
  const getPermission = jest.fn(async (): Promise<MicrophonePermission> => "granted");
  return {
    getPermission,
    requestPermission: jest.fn(() => getPermission()),
    start: jest.fn(async () => {}),
    getStatus: jest.fn(() => ({ isRecording: true, durationMilliseconds: 2000, level: -20 })),
    stop: jest.fn(async () => "file:///recording.m4a"),
  };
}

function createTestTokenStore() {
  let storedValue: string | null = null;
  return {
    read: async () => storedValue,
    write: async (value: string) => void (storedValue = value),
    clear: async () => void (storedValue = null),
  };
}

function TestTimePicker({ label, time, onChange }: TimePickerProps) {
  return <TextInput aria-label={label} value={time} onChangeText={onChange} />;
}

export function createTestServices(fetch: Services["fetch"]) {
  return {
    apiUrl: "http://api.test",
    termsUrl: "https://hanaseba.test/terms",
    privacyUrl: "https://hanaseba.test/privacy",
    fetch,
    createWebSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() }) as unknown as WebSocket),
    billing: createFakeBilling(),
    network: createTestNetwork(),
    tokens: createTestTokenStore(),
    documents: createMemoryFileStore(),
    cache: createMemoryFileStore(),
    recorder: createTestRecorder(),
    player: {
      play: jest.fn<Promise<void>, Parameters<Services["player"]["play"]>>(async () => {}),
    },
    createPlaylist: jest.fn(async (...parameters: Parameters<typeof createTestPlaylist>) =>
      createTestPlaylist(...parameters),
    ),
    reminders: {
      requestPermission: jest.fn(async () => true),
      schedule: jest.fn(async (_time: string) => {}),
      cancel: jest.fn(async () => {}),
      subscribe: jest.fn((_listener: () => void) => () => {}),
    },
    sharing: { shareJsonFile: jest.fn(async (_uri: string) => {}) },
    openSystemSettings: jest.fn(async () => {}),
    isScreenReaderEnabled: jest.fn(async () => false),
    TimePicker: TestTimePicker,
  } satisfies Services;
}
