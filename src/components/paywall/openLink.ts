import { Linking } from "react-native";

import { showToast } from "@/stores/toast";

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast(`We couldn’t open ${url}`));
}
