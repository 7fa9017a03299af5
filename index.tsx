import { registerRootComponent } from "expo";
import { useAudioRecorder } from "expo-audio";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useMemo } from "react";

import { App } from "@/App";
import { createPhoneServices } from "@/services/phoneServices";
import { RECORDING_OPTIONS } from "@/services/recorder";

function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is "${apiUrl}".`);
  }
  return apiUrl;
}

function Root() {
  const audioRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const services = useMemo(() => createPhoneServices(getApiUrl(), audioRecorder), [audioRecorder]);
  return <App services={services} />;
}

void preventAutoHideAsync();
registerRootComponent(Root);
