import { QueryClientProvider } from "@tanstack/react-query";
import { useMemo } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { Toast } from "@/components/ui/Toast";
import { queryClient } from "@/data/queryClient";
import { useStartup } from "@/hooks/useStartup";
import { AppNavigation } from "@/navigation/AppNavigation";
import type { Services } from "@/services/services";
import { createTheme } from "@/theme/theme";

type Props = { services: Services };

export function App({ services }: Props) {
  const isReady = useStartup(services);
  const isDark = useColorScheme() === "dark";
  const theme = useMemo(
    () => createTheme({ isDark, unitColour: "indigo", isFullColour: false }),
    [isDark],
  );
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={theme}>
            <AppNavigation />
            <Toast />
          </PaperProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
