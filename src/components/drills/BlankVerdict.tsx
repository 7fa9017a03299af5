import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePreferencesStore } from "@/stores/preferences";
import { getToneColours, useAppTheme } from "@/theme/theme";
import { GAP, RADIUS } from "@/theme/tokens";
import { convertExcerptToRomaji, convertKanaToRomaji, MACRON } from "@/utils/romaji";

import type { Blank } from "./blanks";

const VERDICTS = {
  correct: { tone: "success", icon: "check-circle", title: "That’s it" },
  incorrect: { tone: "error", icon: "close-circle", title: "Not quite. The answer is" },
  nearMiss: { tone: "warning", icon: "metronome", title: "Nearly, but count the beats. It’s" },
  skipped: { tone: "warning", icon: "lightbulb-outline", title: "The answer is" },
} as const;

export type Verdict = keyof typeof VERDICTS;

type Props = { verdict: Verdict; blank: Blank };

function describeAnswer({ item, text, reading }: Blank): string {
  const answer = text === reading ? text : `${text}（${reading}）`;
  return item.word.includes(text) ? answer : `${answer}, from ${item.word}`;
}

/** A phone's keyboard hides macrons, so their spelling in plain letters is given too. */
function describeRomaji({ reading, example }: Blank): string | null {
  const romaji = convertExcerptToRomaji(reading, [example]);
  const hasMacron = romaji?.normalize("NFD").includes(MACRON);
  return hasMacron ? `${romaji} (type ${convertKanaToRomaji(reading)})` : romaji;
}

export function BlankVerdict({ verdict, blank }: Props) {
  const { tone, icon, title } = VERDICTS[verdict];
  const { foreground: color, container } = getToneColours(useAppTheme(), tone);
  const isRomajiShown = usePreferencesStore((state) => state.isRomajiShown);
  const answer = describeAnswer(blank);
  const romaji = isRomajiShown ? describeRomaji(blank) : null;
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
