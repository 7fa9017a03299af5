import { registerRootComponent } from "expo";
import { useAudioRecorder } from "expo-audio";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useMemo } from "react";

import { App } from "@/App";
import { createStoreBilling } from "@/data/storeBilling";
import { createPhoneServices } from "@/services/phoneServices";
import { RECORDING_OPTIONS } from "@/services/recorder";
import { loadStoreKit } from "@/services/storeKit";

function requireHttpsUrl(name: string, value: string | undefined): string {
  if (!value?.startsWith("https://"))
    throw new Error(`${name} must be an https:// address, but is "${value}".`);
  return value;
}

const RELEASE_SERVICES = {
  apiUrl: requireHttpsUrl("EXPO_PUBLIC_API_URL", process.env.EXPO_PUBLIC_API_URL),
  termsUrl: requireHttpsUrl("EXPO_PUBLIC_TERMS_URL", process.env.EXPO_PUBLIC_TERMS_URL),
  privacyUrl: requireHttpsUrl("EXPO_PUBLIC_PRIVACY_URL", process.env.EXPO_PUBLIC_PRIVACY_URL),
  billing: createStoreBilling(loadStoreKit()),
};

function Root() {
  const audioRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const services = useMemo(
    () => createPhoneServices(RELEASE_SERVICES, audioRecorder),
    [audioRecorder],
  );
  return <App services={services} />;
}

void preventAutoHideAsync();
registerRootComponent(Root);
