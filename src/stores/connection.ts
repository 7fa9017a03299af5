import { onlineManager } from "@tanstack/react-query";
import { create } from "zustand";

import type { Connection } from "@/services/network";
import { getServices } from "@/services/services";

export const useConnectionStore = create<Connection>(() => ({ isOnline: true, isWifi: false }));

function setConnection(connection: Connection): void {
  useConnectionStore.setState(connection);
  onlineManager.setOnline(connection.isOnline);
}

export async function loadConnection(): Promise<void> {
  setConnection(await getServices().network.getConnection());
}

/** Returns the function that stops watching. */
export function watchConnection(): () => void {
  return getServices().network.subscribe(setConnection);
}

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}
