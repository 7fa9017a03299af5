import { StyleSheet, View } from "react-native";

import { LookupText } from "@/components/dictionary/LookupText";
import { AppText } from "@/components/ui/AppText";
import { AudioButton } from "@/components/ui/AudioButton";
import type { IconName } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import type { AnnotatedText, TextWord } from "@/data/generated";
import { GAP, MINIMUM_TARGET } from "@/theme/tokens";

type Props = {
  overline: string;
  text: AnnotatedText;
  markedWords?: TextWord[];
  tone?: "primary" | "neutral" | "success";
} & ({ audioKey: string; playLabel: string } | { icon: IconName });

export function SentenceRow({ overline, text, markedWords, tone = "primary", ...props }: Props) {
  return (
    <View style={styles.row}>
      {"audioKey" in props ? (
        <AudioButton
          audioKey={props.audioKey}
          speed="normal"
          label={props.playLabel}
          icon="play"
          tone={tone}
        />
      ) : (
        <IconBadge name={props.icon} tone={tone} size={MINIMUM_TARGET} />
      )}
      <View style={styles.text}>
        <AppText variant="overline" tone="secondary">
          {overline}
        </AppText>
        <LookupText text={text} markedWords={markedWords} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP },
  text: { flex: 1 },
});
