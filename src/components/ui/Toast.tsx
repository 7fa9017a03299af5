import { useEffect, useId } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { dismissToast, registerToastHost, useToastStore } from "@/stores/toast";
import { useAppTheme } from "@/theme/theme";
import { MAXIMUM_FOOTER_FONT_SCALE, RADIUS } from "@/theme/tokens";

import { AppText } from "./AppText";

const VISIBLE_MILLISECONDS = 5000;

export function Toast() {
  const { colors } = useAppTheme();
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));
  useEffect(() => registerToastHost(hostId), [hostId]);
  useAnnouncement(toast?.message ?? null);
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      elevation={0}
      duration={VISIBLE_MILLISECONDS}
      onDismiss={dismissToast}
      action={toast.action}
      wrapperStyle={styles.aboveFooter}
      style={styles.toast}
    >
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAXIMUM_FOOTER_FONT_SCALE}
        style={{ color: colors.inverseOnSurface }}
      >
        {toast.message}
      </AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  aboveFooter: { bottom: 72 },
  toast: { borderRadius: RADIUS },
});
