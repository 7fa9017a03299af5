import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { PitchLine } from "@/components/ui/PitchLine";
import { progressOperation } from "@/data/operations/learner";
import type { DueSummary } from "@/hooks/useDueCards";
import { usePendingWrites } from "@/stores/outbox/outbox";
import { usePreferencesStore } from "@/stores/preferences";
import { GAP } from "@/theme/tokens";
import { formatCount } from "@/utils/text";

type Props = { due: DueSummary };

/** The level pattern of an unaccented word, as an ornament. */
const ORNAMENT_MORAE = [false, true, true, true].map((isHigh) => ({ kana: "", isHigh }));
const PREVIEW_WORD_COUNT = 3;

function describeDeck(
  { dueCards, dueCount, cardCount, nextReviewDescription }: DueSummary,
  hasUnsentLesson: boolean,
  isRomajiShown: boolean,
) {
  if (dueCount > 0) {
    const words = dueCards
      .slice(0, PREVIEW_WORD_COUNT)
      .map(({ word, line }) => (isRomajiShown ? line.romaji : word));
    const remainder = dueCount > words.length ? ` and ${dueCount - words.length} more` : "";
    const message =
      words.length > 0
        ? words.join(isRomajiShown ? ", " : "、") + remainder
        : "They’ll load once you sync.";
    return { title: `${formatCount(dueCount, "word")} due`, message };
  }
  if (hasUnsentLesson)
    return {
      title: "New words are on their way",
      message: "They’ll be here once your lesson syncs.",
    };
  if (cardCount > 0) return { title: "All caught up", message: nextReviewDescription };
  return {
    title: "No words to review yet",
    message: "Finish a lesson, or add a word from the dictionary.",
  };
}

export function ReviewSummaryCard({ due }: Props) {
  const navigation = useNavigation();
  const hasUnsentLesson = usePendingWrites(progressOperation).some(
    ({ state }) => state === "completed",
  );
  const isRomajiShown = usePreferencesStore((state) => state.isRomajiShown);
  const { title, message } = describeDeck(due, hasUnsentLesson, isRomajiShown);
  return (
    <Card style={styles.card}>
      <View aria-hidden>
        <PitchLine morae={ORNAMENT_MORAE} spacing={30} isKanaHidden />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentred>
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary" isCentred>
          {message}
        </AppText>
      </View>
      {due.dueCards.length > 0 ? (
        <View style={styles.buttons}>
          <Button
            label="Start review"
            style={styles.button}
            onPress={() => navigation.navigate("Drill", { mode: "flashcards" })}
          />
          <Button
            label="More drills"
            variant="tonal"
            style={styles.button}
            onPress={() => navigation.navigate("Drills", {})}
          />
        </View>
      ) : (
        <Button
          label="Practise lesson words"
          variant="tonal"
          onPress={() => navigation.navigate("LessonWords")}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18, paddingTop: 24, gap: 14 },
  text: { gap: 4 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  button: { flexGrow: 1 },
});
