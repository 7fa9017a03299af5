import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Tag } from "@/components/ui/Tag";
import { Touchable } from "@/components/ui/Touchable";
import type { SavedPhrase } from "@/data/operations/phrases";
import { GAP } from "@/theme/tokens";

import { PhraseText } from "./PhraseText";
import { PlayButton } from "./PlayButton";

/** Below this width, in points at the default text size, the buttons share one column. */
const NARROW_WIDTH = 360;

type Props = {
  phrase: Pick<SavedPhrase, "jp" | "meaning" | "line">;
  tag?: string;
  isLocked: boolean;
  trailing: ReactNode;
  onPress: () => void;
};

export function PhraseRow({ phrase, tag, isLocked, trailing, onPress }: Props) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WIDTH;
  const playButton = (
    <PlayButton
      phrase={phrase}
      isLocked={isLocked}
      onUnlock={() => navigation.navigate("Paywall", {})}
    />
  );
  return (
    <View style={[styles.row, !isNarrow && styles.wideRow]}>
      {!isNarrow && playButton}
      <Touchable onPress={onPress} style={styles.text}>
        <PhraseText phrase={phrase} />
        <View style={styles.details}>
          <AppText variant="caption" tone="secondary" numberOfLines={3} style={styles.meaning}>
            {phrase.meaning}
          </AppText>
          {tag !== undefined && <Tag label={tag} />}
        </View>
      </Touchable>
      <View style={styles.buttons}>
        {isNarrow && playButton}
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: 6 },
  wideRow: { paddingLeft: GAP },
  buttons: { paddingVertical: 6 },
  text: { flex: 1, gap: 4, paddingLeft: GAP, paddingVertical: GAP },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
  },
  meaning: { flexShrink: 1 },
});
