import { createStaticNavigation, DarkTheme, DefaultTheme } from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";

import { useSessionStore } from "@/stores/session";
import { useAppTheme } from "@/theme/theme";

import { navigationRef } from "./navigationRef";
import { RootStack } from "./RootStack";
import { SessionEffects } from "./SessionEffects";

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation() {
  const { dark, colors } = useAppTheme();
  const accountId = useSessionStore((state) => state.account?.id);
  const theme = {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
  return (
    <>
      <Navigation
        ref={navigationRef}
        theme={theme}
        linking={{ enabled: false, prefixes: [] }}
        onReady={hideSplashScreen}
      />
      {accountId !== undefined && <SessionEffects key={accountId} />}
    </>
  );
}
