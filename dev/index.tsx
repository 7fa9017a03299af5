import { registerRootComponent } from "expo";
import { useAudioRecorder } from "expo-audio";
import Constants from "expo-constants";
import { useMemo } from "react";
import { Platform } from "react-native";

import { App } from "@/App";
import { createPhoneServices } from "@/services/phoneServices";
import { RECORDING_OPTIONS } from "@/services/recorder";

import { createFakeBilling } from "./billing.fake";
import { addBrowserStandIns, addBrowserStyles, getBrowserApiUrl } from "./browser/services";

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? "8000";
const termsUrl = process.env.EXPO_PUBLIC_TERMS_URL ?? "https://example.com/terms";
const privacyUrl = process.env.EXPO_PUBLIC_PRIVACY_URL ?? "https://example.com/privacy";

const billing = createFakeBilling();
// The debugger's console and end-to-end tests change the fake's settings through this global.
Object.assign(globalThis, { hanasebaBilling: billing });

/** A phone reaches the API on the computer that serves its bundle. */
function getPhoneApiUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${API_PORT}`;
}

function DevRoot() {
  const audioRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const services = useMemo(() => {
    const isBrowser = Platform.OS === "web";
    const apiUrl = isBrowser ? getBrowserApiUrl(API_PORT) : getPhoneApiUrl();
    const phoneServices = createPhoneServices(
      { apiUrl, termsUrl, privacyUrl, billing },
      audioRecorder,
    );
    return isBrowser ? addBrowserStandIns(phoneServices) : phoneServices;
  }, [audioRecorder]);
  return <App services={services} />;
}

if (Platform.OS === "web") addBrowserStyles();
registerRootComponent(DevRoot);
