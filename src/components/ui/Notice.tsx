import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { getToneColours, useAppTheme, type Tone } from "@/theme/theme";
import { GAP, RADIUS } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type Props = { message: string; tone?: Tone; icon?: IconName };

/** An inline message that screen readers announce. */
export function Notice({ message, tone = "error", icon = "alert-circle-outline" }: Props) {
  const { foreground, container } = getToneColours(useAppTheme(), tone);
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: container }]}>
      <Icon name={icon} size={20} colour={foreground} />
      <AppText variant="caption" style={[styles.message, { color: foreground }]}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 8, padding: GAP, borderRadius: RADIUS },
  message: { flex: 1 },
});
