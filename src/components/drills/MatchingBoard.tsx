import { useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { JapaneseText } from "@/components/ui/JapaneseText";
import { useContentWidth } from "@/hooks/useContentWidth";
import { signalAnswer } from "@/services/haptics";
import { shuffleItems } from "@/utils/shuffle";

import { formatMeanings, type DrillItem } from "./drillItems";
import { LEAVE_MILLISECONDS, MatchingTile, type TileState } from "./MatchingTile";

type Props = {
  items: DrillItem[];
  /** Reports each attempt at a pair, by the item of its Japanese side. */
  onAttempt: (item: DrillItem, isCorrect: boolean) => void;
  onComplete: () => void;
};

type Side = "word" | "meaning";
/** Both sides are set only after a mismatch, which stays marked until the next tap. */
type Selection = Partial<Record<Side, DrillItem>>;

/** Half of the gap between tiles, and the padding and border of a tile. */
const TILE_RESERVED_WIDTH = 21;

export function MatchingBoard({ items, onAttempt, onComplete }: Props) {
  const lineWidth = useContentWidth() / 2 - TILE_RESERVED_WIDTH;
  const [meaningItems] = useState(() => shuffleItems(items));
  const [selection, setSelection] = useState<Selection>({});
  const [matchedItems, setMatchedItems] = useState<DrillItem[]>([]);
  const isMismatched = Boolean(selection.word && selection.meaning);
  const isComplete = matchedItems.length === items.length;
  const completeRound = useEffectEvent(onComplete);

  useEffect(() => {
    if (!isComplete) return;
    const timer = setTimeout(() => completeRound(), LEAVE_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [isComplete]);

  function selectTile(side: Side, item: DrillItem) {
    const previous = isMismatched ? {} : selection;
    const next = { ...previous, [side]: previous[side] === item ? undefined : item };
    const { word, meaning } = next;
    if (!word || !meaning) return setSelection(next);
    const isCorrect = word === meaning;
    signalAnswer(isCorrect);
    AccessibilityInfo.announceForAccessibility(isCorrect ? "Matched" : "Not a pair");
    setSelection(isCorrect ? {} : next);
    if (isCorrect) setMatchedItems([...matchedItems, word]);
    onAttempt(word, isCorrect);
  }

  function getTileProps(side: Side, item: DrillItem) {
    let state: TileState = matchedItems.includes(item) ? "matched" : "idle";
    if (selection[side] === item) state = isMismatched ? "mismatched" : "selected";
    return { state, onPress: () => selectTile(side, item) };
  }

  return (
    <View style={styles.board}>
      {items.map((item, index) => {
        const meaningItem = meaningItems[index]!;
        return (
          <View key={item.id} style={styles.row}>
            <MatchingTile {...getTileProps("word", item)}>
              <JapaneseText text={item.line} size={22} lineWidth={lineWidth} isCentred />
            </MatchingTile>
            <MatchingTile {...getTileProps("meaning", meaningItem)}>
              <AppText isCentred numberOfLines={4}>
                {formatMeanings(meaningItem)}
              </AppText>
            </MatchingTile>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, justifyContent: "center", gap: 10 },
  row: { flexGrow: 1, maxHeight: 200, flexDirection: "row", gap: 10 },
});
