import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { findOperation } from "@/data/operations/registry";
import { useIsOnline } from "@/stores/connection";
import { useOutboxStore, type OutboxItem } from "@/stores/outbox/items";
import { useSessionStore } from "@/stores/session";
import { useAppTheme } from "@/theme/theme";
import { MINIMUM_TARGET, SCREEN_MARGIN } from "@/theme/tokens";
import { formatCount } from "@/utils/text";

import { RejectedWritesSheet } from "./RejectedWritesSheet";

function describeOffline(items: OutboxItem[]): string {
  // Practice events accompany other writes, so counting them would count the same work twice.
  const kinds = items.map((item) => item.kind).filter((kind) => kind !== "practiceEvent");
  if (kinds.length === 0) return "You’re offline.";
  const noun = new Set(kinds).size === 1 ? findOperation(kinds[0]!)?.noun : undefined;
  return `You’re offline. ${formatCount(kinds.length, noun ?? "change")} will sync later.`;
}

/** Reports being offline, and queued writes that the server refused. */
export function SyncBanner() {
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const isSignedIn = useSessionStore((state) => state.account !== null);
  const items = useOutboxStore((state) => state.items);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rejectedItems = isSignedIn ? items.filter((item) => item.rejection !== null) : [];

  if (!isOnline) {
    return (
      <View role="alert" style={[styles.banner, { backgroundColor: colors.inverseSurface }]}>
        <Icon name="cloud-off-outline" size={18} colour={colors.inverseOnSurface} />
        <AppText variant="caption" style={[styles.text, { color: colors.inverseOnSurface }]}>
          {describeOffline(isSignedIn ? items : [])}
        </AppText>
      </View>
    );
  }
  if (rejectedItems.length === 0) return null;
  return (
    <>
      <Touchable
        onPress={() => setIsSheetOpen(true)}
        style={[styles.banner, styles.pressable, { backgroundColor: colors.errorContainer }]}
      >
        <Icon name="sync-alert" size={18} colour={colors.error} />
        <AppText variant="caption" tone="error" style={styles.text}>
          {formatCount(rejectedItems.length, "change")} couldn’t be saved.
        </AppText>
        <AppText variant="label" tone="error">
          See why
        </AppText>
      </Touchable>
      {isSheetOpen && (
        <RejectedWritesSheet items={rejectedItems} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  pressable: { minHeight: MINIMUM_TARGET },
  text: { flex: 1 },
});
