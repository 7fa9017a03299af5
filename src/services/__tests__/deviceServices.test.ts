import { Directory, File } from "expo-file-system";
import * as ExpoNetwork from "expo-network";
import * as Notifications from "expo-notifications";
import * as SecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";

import { createFileStore } from "../files";
import { network } from "../network";
import { reminders } from "../reminders";
import { sharing } from "../sharing";
import { tokens } from "../tokens";

const mockContents = new Map();
const mockDirectories = new Set();

// As strict as the native module: no implicit parent, no implicit overwrite, no repeated delete.
jest.mock("expo-file-system", () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist.`);
      for (const uri of mockContents.keys()) {
        if (`${uri}/`.startsWith(`${this.uri}/`)) mockContents.delete(uri);
      }
    }
  }
  class Directory extends Entry {
    get exists() {
      return [...mockDirectories].some((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    create({ idempotent }) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} already exists.`);
      mockDirectories.add(this.uri);
    }
  }
  class File extends Entry {
    get exists() {
      return mockContents.has(this.uri);
    }
    get parentDirectory() {
      return new Directory(this.uri.replace(/\/[^/]*$/, ""));
    }
    async text() {
      return mockContents.get(this.uri);
    }
    async write(content) {
      if (!this.parentDirectory.exists) throw new Error(`${this.uri} has no parent directory.`);
      mockContents.set(this.uri, content);
    }
    async move(destination, { overwrite }) {
      if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists.`);
      await destination.write(await this.text());
      this.delete();
    }
  }
  return { Directory, File };
});
jest.mock("expo-network", () => ({
  NetworkStateType: { WIFI: "WIFI" },
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: "daily" },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  mockContents.clear();
  mockDirectories.clear();
});
afterEach(() => jest.restoreAllMocks());

describe("files", () => {
  const store = createFileStore(() => new Directory("file:///documents"));

  it("replaces a file in a new directory and leaves no temporary file", async () => {
    await store.writeFile("lessons/1.json", "old");

    await store.writeFile("lessons/1.json", "new");

    expect([...mockContents]).toEqual([["file:///documents/hanaseba/lessons/1.json", "new"]]);
  });

  it("keeps the previous content when a write is cut short", async () => {
    await store.writeFile("cache.json", "old");
    jest.spyOn(File.prototype, "write").mockImplementationOnce(async function () {
      mockContents.set(this.uri, "ne");
      throw new Error("disk full");
    });

    await expect(store.writeFile("cache.json", "new")).rejects.toThrow("disk full");

    expect([...mockContents]).toEqual([["file:///documents/hanaseba/cache.json", "old"]]);
  });

  it("moves a recording out of the cache", async () => {
    mockContents.set("file:///cache/recording.m4a", "audio");

    await store.importFile("file:///cache/recording.m4a", "recordings/1.m4a");

    expect([...mockContents.keys()]).toEqual(["file:///documents/hanaseba/recordings/1.m4a"]);
  });

  it("finds null for a missing file", async () => {
    expect(await store.findFile("missing.json")).toBeNull();
  });

  it("ignores the removal of a missing file", async () => {
    await expect(store.removeFile("missing.json")).resolves.toBeUndefined();
  });

  it("leaves other modules' files when it removes everything", async () => {
    mockContents.set("file:///documents/database", "other");
    await store.writeFile("audio/1.m4a", "audio");

    await store.removeAll();

    expect([...mockContents.keys()]).toEqual(["file:///documents/database"]);
  });
});

describe("network", () => {
  it.each([
    [
      { isConnected: true, type: "WIFI" },
      { isOnline: true, isWifi: true },
    ],
    [
      { isConnected: true, type: "CELLULAR" },
      { isOnline: true, isWifi: false },
    ],
    [
      { isConnected: false, type: "NONE" },
      { isOnline: false, isWifi: false },
    ],
    [{}, { isOnline: true, isWifi: false }],
  ])("converts %j to %j", async (state, expectedConnection) => {
    ExpoNetwork.getNetworkStateAsync.mockResolvedValue(state);

    expect(await network.getConnection()).toEqual(expectedConnection);
  });

  it("reports a lost connection to its subscriber", () => {
    const listener = jest.fn();
    network.subscribe(listener);

    ExpoNetwork.addNetworkStateListener.mock.lastCall[0]({ isConnected: false, type: "NONE" });

    expect(listener).toHaveBeenCalledWith({ isOnline: false, isWifi: false });
  });
});

describe("reminders", () => {
  it("creates the Android channel before it prompts", async () => {
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
    }));

    expect(await reminders.requestPermission()).toBe(true);
  });

  it("schedules a daily trigger under a fixed identifier", async () => {
    await reminders.schedule("08:05");

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: "daily-reminder",
      trigger: { type: "daily", channelId: "daily-reminder", hour: 8, minute: 5 },
    });
  });

  it("cancels by the same identifier", async () => {
    await reminders.cancel();

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("daily-reminder");
  });
});

describe("tokens", () => {
  it("stay readable on a locked phone and out of backups", async () => {
    await tokens.write("secret");

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith("tokens", "secret", {
      keychainAccessible: "afterFirstUnlockThisDeviceOnly",
    });
  });

  it("are null when the keystore cannot decrypt them", async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error("Could not decrypt the value"));

    expect(await tokens.read()).toBeNull();
  });
});

it("shares a JSON file with its type for both platforms", async () => {
  await sharing.shareJsonFile("file:///export.json");

  expect(shareAsync).toHaveBeenCalledWith("file:///export.json", {
    mimeType: "application/json",
    UTI: "public.json",
  });
});
