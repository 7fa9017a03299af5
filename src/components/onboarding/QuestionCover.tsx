import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { CoverKanji } from "@/components/ui/CoverKanji";
import { PitchLine } from "@/components/ui/PitchLine";
import { useAppTheme } from "@/theme/theme";

/** `pitch` has an H (high) or an L (low) for each character of `kana`. */
type CoverWord = { kanji: string; kana: string; pitch: string; caption: string };

type Props = { word: CoverWord };

/** A first word on the subject of a question, in the colour of the enclosing scope. */
export function QuestionCover({ word: { kanji, kana, pitch, caption } }: Props) {
  const { colors } = useAppTheme();
  const morae = [...kana].map((mora, index) => ({ kana: mora, isHigh: pitch[index] === "H" }));
  return (
    <Card style={[styles.cover, { backgroundColor: colors.primaryContainer }]}>
      <CoverKanji kanji={kanji} size={54} />
      <View style={styles.word}>
        <PitchLine morae={morae} spacing={34} />
        <AppText variant="label" tone="primary" isCentred>
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 24 },
  word: { flexShrink: 1, gap: 2 },
});
