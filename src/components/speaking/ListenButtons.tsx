import { StyleSheet, View } from "react-native";

import { AudioButton } from "@/components/ui/AudioButton";
import { GAP } from "@/theme/tokens";

type Props = { audioKey: string };

export function ListenButtons({ audioKey }: Props) {
  return (
    <View style={styles.buttons}>
      <AudioButton audioKey={audioKey} speed="normal" label="Listen" isLabelShown />
      <AudioButton audioKey={audioKey} speed="slow" label="Slow" isLabelShown />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: GAP },
});
