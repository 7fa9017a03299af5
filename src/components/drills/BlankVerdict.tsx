import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePreferencesStore } from "@/stores/preferences";
import { getToneColours, useAppTheme } from "@/theme/theme";
import { GAP, RADIUS } from "@/theme/tokens";
import { convertKanaToRomaji } from "@/utils/romaji";

import type { Blank } from "./blanks";

const VERDICTS = {
  correct: { tone: "success", icon: "check-circle", title: "That’s it" },
  incorrect: { tone: "error", icon: "close-circle", title: "Not quite. The answer is" },
  skipped: { tone: "warning", icon: "lightbulb-outline", title: "The answer is" },
} as const;

export type Verdict = keyof typeof VERDICTS;

type Props = { verdict: Verdict; blank: Blank };

function describeAnswer({ item, text, reading }: Blank): string {
  const answer = text === reading ? text : `${text}（${reading}）`;
  return item.word.includes(text) ? answer : `${answer}, from ${item.word}`;
}

export function BlankVerdict({ verdict, blank }: Props) {
  const { tone, icon, title } = VERDICTS[verdict];
  const { foreground: color, container } = getToneColours(useAppTheme(), tone);
  const isRomajiShown = usePreferencesStore((state) => state.isRomajiShown);
  const answer = describeAnswer(blank);
  const romaji = isRomajiShown ? convertKanaToRomaji(blank.reading) : null;
  useAnnouncement(`${title} ${answer}`);
  return (
    <View role="alert" style={[styles.verdict, { backgroundColor: container }]}>
      <Icon name={icon} colour={color} />
      <View style={styles.text}>
        <AppText variant="label" style={{ color }}>
          {title}
        </AppText>
        <AppText variant="heading" style={{ color }}>
          {answer}
        </AppText>
        {romaji !== null && <AppText style={{ color }}>{romaji}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    padding: GAP,
    borderRadius: RADIUS,
  },
  text: { flex: 1 },
});
