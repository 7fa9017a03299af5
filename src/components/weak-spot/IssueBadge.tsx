import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconBadge } from "@/components/ui/IconBadge";
import { useAppTheme } from "@/theme/theme";

type Props = { issueCode?: string; size?: number };

const ISSUE_KANA: Record<string, string> = {
  geminate: "っ",
  long_vowel: "ー",
  moraic_nasal: "ん",
  contracted_sound: "ゃ",
  vowel: "あ",
  particle: "を",
  verb_te_form: "て",
  verb_past_form: "た",
};

/** The kana that an issue is about, or else a target. Decorative. */
export function IssueBadge({ issueCode = "", size = 40 }: Props) {
  const { colors } = useAppTheme();
  const kana = ISSUE_KANA[issueCode];
  if (!kana) return <IconBadge name="bullseye-arrow" tone="warning" size={size} />;
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.badge, shape, { backgroundColor: colors.warningContainer }]}>
      <AppText
        tone="warning"
        allowFontScaling={false}
        style={{ fontSize: size * 0.55, lineHeight: size * 0.8 }}
      >
        {kana}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
});
