import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { CoverWatermark } from "@/components/ui/CoverWatermark";
import { Icon } from "@/components/ui/Icon";
import { JapaneseText } from "@/components/ui/JapaneseText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { getResumeIndex, type LessonLocation } from "@/data/course";
import { useOpenLesson } from "@/hooks/useOpenLesson";
import { useAppTheme } from "@/theme/theme";

type Props = { location: LessonLocation };

/** A lesson of ten steps takes about eight minutes. */
const MINUTES_PER_STEP = 0.8;

function describeStart({ lesson }: LessonLocation, stepIndex: number): string {
  if (lesson.status === "locked") return lesson.canTryFree ? "Try it free" : "Subscribe to open";
  return stepIndex === 0
    ? `${lesson.stepCount} steps`
    : `Step ${stepIndex + 1} of ${lesson.stepCount}`;
}

/** Rendered inside the unit's full-colour scope. */
export function LessonHero({ location }: Props) {
  const { colors } = useAppTheme();
  const openLesson = useOpenLesson();
  const { unit, lesson } = location;
  const stepIndex = getResumeIndex(lesson);
  const minutes = Math.ceil((lesson.stepCount - stepIndex) * MINUTES_PER_STEP);
  const startDescription = describeStart(location, stepIndex);
  const position = `${unit.title} · Lesson ${lesson.order}`;
  return (
    <Card
      style={[styles.card, { backgroundColor: colors.background }]}
      onPress={() => openLesson(location)}
    >
      <CoverWatermark kanji={unit.coverKanji} />
      <View style={styles.titles}>
        <AppText role="heading" aria-label={`Next lesson: ${position}`} variant="overline">
          {position}
        </AppText>
        <AppText variant="title" style={styles.title}>
          {lesson.title}
        </AppText>
        <JapaneseText text={lesson.headline} />
      </View>
      <View style={styles.footer}>
        <View style={styles.progress}>
          <ProgressBar label="Lesson progress" fraction={stepIndex / lesson.stepCount} />
          <View style={styles.captions}>
            <AppText variant="caption">{startDescription}</AppText>
            <AppText variant="caption">
              {stepIndex === 0 ? `${minutes} min` : `${minutes} min left`}
            </AppText>
          </View>
        </View>
        <View style={[styles.play, { backgroundColor: colors.primary }]}>
          <Icon
            name={lesson.status === "locked" ? "lock" : "play"}
            size={32}
            colour={colors.onPrimary}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 210, justifyContent: "space-between", padding: 20 },
  titles: { gap: 6 },
  title: { fontSize: 26, lineHeight: 32 },
  footer: { flexDirection: "row", alignItems: "center", gap: 18 },
  progress: { flex: 1, gap: 6 },
  captions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 8,
  },
  play: { width: 56, height: 56, borderRadius: 28, alignItems: "center", justifyContent: "center" },
});
