import { AboutScreen } from "@/components/about/AboutScreen";
import { DeleteAccountScreen } from "@/components/settings/DeleteAccountScreen";
import { PasswordScreen } from "@/components/settings/PasswordScreen";
import { SettingsScreen } from "@/components/settings/SettingsScreen";
import { WeakSpotScreen } from "@/components/weak-spot/WeakSpotScreen";

export const accountScreens = {
  About: AboutScreen,
  DeleteAccount: DeleteAccountScreen,
  Password: PasswordScreen,
  Settings: SettingsScreen,
  WeakSpot: WeakSpotScreen,
};
