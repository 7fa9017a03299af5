import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/theme";
import { GAP } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

/** The empty, error, offline and locked states: what happened, and what to do next. */
export function StatusMessage({ icon, tone, title, message, action }: Props) {
  return (
    <View style={styles.status}>
      <IconBadge name={icon} tone={tone} size={72} />
      <AppText role="heading" variant="title" isCentred>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="secondary" isCentred>
          {message}
        </AppText>
      )}
      {action && <Button variant="tonal" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: GAP,
    paddingHorizontal: 8,
    paddingVertical: 20,
  },
  action: { minWidth: 180, marginTop: 4 },
});
