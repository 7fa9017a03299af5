import type { ComponentType } from "react";

import type { BillingService } from "./billing";
import type { FileStore } from "./files";
import type { Network } from "./network";
import type { Player } from "./player";
import type { PlaylistFactory } from "./playlist";
import type { Recorder } from "./recorder";
import type { Reminders } from "./reminders";
import type { Sharing } from "./sharing";
import type { TimePickerProps } from "./TimePicker";
import type { TokenStore } from "./tokens";

/** Everything that differs between a phone, the browser preview and a test. */
export type Services = {
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
  fetch: typeof fetch;
  createWebSocket: (url: string) => WebSocket;
  billing: BillingService;
  network: Network;
  tokens: TokenStore;
  /** Files that must survive: queued recordings and downloads. */
  documents: FileStore;
  /** Files that the system may delete when storage is low. */
  cache: FileStore;
  recorder: Recorder;
  player: Player;
  createPlaylist: PlaylistFactory;
  reminders: Reminders;
  sharing: Sharing;
  /** Opens the app's page in the system settings, where a refused permission can be granted. */
  openSystemSettings: () => Promise<void>;
  isScreenReaderEnabled: () => Promise<boolean>;
  TimePicker: ComponentType<TimePickerProps>;
};

let currentServices: Services | null = null;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) throw new Error("getServices() was called before setServices().");
  return currentServices;
}
