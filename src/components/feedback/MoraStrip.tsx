import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useContentWidth } from "@/hooks/useContentWidth";
import { ColourScope } from "@/theme/ColourScope";
import { useAppTheme } from "@/theme/theme";
import { RADIUS } from "@/theme/tokens";

import { BeatCell, useBeatWidth } from "./BeatCell";
import type { Beat } from "./beats";
import { PitchPlot } from "./PitchPlot";

type Props = { morae: Beat[] };

const PADDING = 10;

/** Groups morae by accent phrase, and splits a phrase that is longer than a line. */
function groupMorae(morae: Beat[], maximumLength: number): Beat[][] {
  const groups: Beat[][] = [];
  for (const mora of morae) {
    const group = groups.at(-1);
    if (group?.[0]?.phraseIndex === mora.phraseIndex && group.length < maximumLength)
      group.push(mora);
    else groups.push([mora]);
  }
  return groups;
}

export function MoraStrip({ morae }: Props) {
  const { colors } = useAppTheme();
  const beatsPerLine = Math.floor((useContentWidth() - 2 * PADDING) / useBeatWidth());
  const correctCount = morae.filter(({ verdict }) => verdict === "correct").length;
  return (
    // The voice is always indigo, because some unit colours look like the colour of a mistake.
    <ColourScope unitColour="indigo">
      <View
        accessible
        role="img"
        aria-label={`${correctCount} of ${morae.length} beats right, with your pitch over the target’s`}
        style={[styles.strip, { backgroundColor: colors.background }]}
      >
        <View style={styles.phrases}>
          {groupMorae(morae, beatsPerLine).map((group, groupIndex) => (
            <View key={groupIndex}>
              <PitchPlot morae={group} />
              <View style={styles.beats}>
                {group.map(({ kana, recognisedKana, romaji, recognisedRomaji, verdict }, index) => (
                  <BeatCell
                    key={index}
                    kana={kana || `+${recognisedKana}`}
                    isCorrect={verdict === "correct"}
                    romaji={kana ? romaji : recognisedRomaji}
                  />
                ))}
              </View>
            </View>
          ))}
        </View>
        <View style={styles.legend}>
          <AppText variant="footnote" tone="secondary">
            ● Target pitch
          </AppText>
          <AppText variant="footnote" tone="primary">
            — Your voice
          </AppText>
        </View>
      </View>
    </ColourScope>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 8, padding: PADDING, borderRadius: RADIUS },
  phrases: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", rowGap: 4 },
  beats: { flexDirection: "row" },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 20 },
});
