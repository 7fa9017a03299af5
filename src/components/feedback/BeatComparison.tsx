import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import type { Issue } from "@/data/generated";
import { playClips, type Clip } from "@/stores/playback";
import { formatCount } from "@/utils/text";

import { BeatCell } from "./BeatCell";
import type { Beat } from "./beats";

type Props = { issue: Issue; morae: Beat[]; spokenClip: Clip; exampleAudioKey: string };

/** Fits the longer label, so that the two rows of beats line up. */
const LABEL_WIDTH = 112;
/** Above this text size, each label has a line of its own. */
const LARGE_FONT_SCALE = 1.3;

const ROWS = [
  { label: "Target", field: "kana", romajiField: "romaji" },
  { label: "You", field: "recognisedKana", romajiField: "recognisedRomaji" },
] as const;

/** For a slip of length: the beats of the word as it is and as it was said. */
export function BeatComparison({ issue, morae, spokenClip, exampleAudioKey }: Props) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const startSeconds = issue.startSeconds ?? 0;
  const endSeconds = issue.endSeconds ?? Infinity;
  const wordMorae = morae.filter(
    (mora) => mora.startSeconds >= startSeconds && mora.endSeconds <= endSeconds,
  );
  return (
    <View style={styles.comparison}>
      {ROWS.map(({ label, field, romajiField }) => {
        const beats = wordMorae.filter((mora) => mora[field] !== "");
        return (
          <View key={label} style={styles.row}>
            <AppText
              variant="caption"
              tone="secondary"
              style={{ minWidth: fontScale > LARGE_FONT_SCALE ? "100%" : LABEL_WIDTH * fontScale }}
            >
              {label} · {formatCount(beats.length, "beat")}
            </AppText>
            <View style={styles.row}>
              {beats.map((mora, index) => (
                <BeatCell
                  key={index}
                  kana={mora[field]}
                  isCorrect={mora.verdict === "correct"}
                  romaji={mora[romajiField]}
                />
              ))}
            </View>
          </View>
        );
      })}
      <View style={styles.actions}>
        <Button
          label="Hear both"
          icon="play"
          variant="tonal"
          isCompact
          onPress={() => playClips([spokenClip, { audioKey: exampleAudioKey }])}
        />
        <Button
          label="Train your ear"
          icon="ear-hearing"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate("ListeningDrills", { issueCode: issue.issueCode })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: 4, paddingHorizontal: 14, paddingBottom: 14 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", rowGap: 2 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 6 },
});
