import { NotoSansJP_500Medium } from "@expo-google-fonts/noto-sans-jp/500Medium";
import { focusManager } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { configureClient } from "@/data/client";
import { restoreQueryCache, watchQueryCache } from "@/data/queryCache";
import { setServices, type Services } from "@/services/services";
import { migrateStorage } from "@/storage/migrations";
import { loadConnection, watchConnection } from "@/stores/connection";
import { loadLearnerStores } from "@/stores/learnerStores";
import { restoreSession } from "@/stores/session";
import { JAPANESE_FONT } from "@/theme/tokens";

async function loadStoredState(): Promise<void> {
  await migrateStorage();
  await Promise.all([restoreSession(), restoreQueryCache(), loadLearnerStores(), loadConnection()]);
}

/** Installs the services and loads what the phone has stored. Returns whether that has finished. */
export function useStartup(services: Services): boolean {
  const [areFontsLoaded, fontError] = useFonts({ [JAPANESE_FONT]: NotoSansJP_500Medium });
  const [isStateLoaded, setIsStateLoaded] = useState(false);

  useEffect(() => {
    setServices(services);
    configureClient();
    void loadStoredState().then(() => setIsStateLoaded(true));
    const stopWatchingConnection = watchConnection();
    const subscription = AppState.addEventListener("change", (appState) => {
      focusManager.setFocused(appState === "active");
      // A change of network is not reported while the app is suspended.
      if (appState === "active") void loadConnection();
    });
    return () => {
      stopWatchingConnection();
      subscription.remove();
    };
  }, [services]);

  useEffect(() => (isStateLoaded ? watchQueryCache() : undefined), [isStateLoaded]);

  return isStateLoaded && (areFontsLoaded || fontError !== null);
}
