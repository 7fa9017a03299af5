import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { KanjiResponse } from "@/data/generated";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAutoplay } from "@/hooks/useAutoplay";

import { formatMeanings, type DrillItem } from "./drillItems";
import { KanjiTiles } from "./KanjiTiles";
import { SayItButton } from "./SayItButton";
import { Headword, WordDetails } from "./WordDetails";

type FrontProps = { item: DrillItem; onReveal: () => void };
type BackProps = { item: DrillItem; kanji: readonly KanjiResponse[] };

const EDGE_ON_DEGREES = 90;
const FLIP_MILLISECONDS = 220;

export function FlashcardFront({ item: { line }, onReveal }: FrontProps) {
  return (
    <Card onPress={onReveal} style={styles.front}>
      <Headword text={line} />
      <AppText variant="caption" tone="secondary" isCentred>
        Say it aloud. What does it mean?
      </AppText>
    </Card>
  );
}

export function FlashcardBack({ item, kanji }: BackProps) {
  const angle = useSharedValue(EDGE_ON_DEGREES);
  const flipStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 1200 }, { rotateY: `${angle.get()}deg` }],
  }));
  useEffect(() => angle.set(withTiming(0, { duration: FLIP_MILLISECONDS })), [angle]);
  useAutoplay([item.line.audioKey]);
  useAnnouncement(formatMeanings(item));
  return (
    <Animated.View style={[styles.back, flipStyle]}>
      <Card style={styles.back}>
        <WordDetails item={item} action={<SayItButton item={item} />} />
        <KanjiTiles word={item.word} kanji={kanji} />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  front: { flexGrow: 1, justifyContent: "center", gap: 24 },
  back: { flexGrow: 1 },
});
