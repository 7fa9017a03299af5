import { SettingsScreen } from "@/components/settings/SettingsScreen";
import { WeakSpotScreen } from "@/components/weak-spot/WeakSpotScreen";

export const accountScreens = {
  Settings: SettingsScreen,
  WeakSpot: WeakSpotScreen,
};
