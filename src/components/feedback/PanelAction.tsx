import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

type Props = { label: string; icon: IconName; variant: "filled" | "tonal"; onPress: () => void };

const ICON_BUTTON_SIZE = 52;

/** An action beside Continue. A short screen has room for its icon only. */
export function PanelAction(props: Props) {
  if (useIsShortScreen()) return <IconButton {...props} size={ICON_BUTTON_SIZE} />;
  return <Button {...props} style={styles.action} />;
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: "40%" },
});
