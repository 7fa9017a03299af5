import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Hanamaru } from "@/components/ui/Hanamaru";
import { Icon } from "@/components/ui/Icon";
import { JapaneseText } from "@/components/ui/JapaneseText";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Screen } from "@/components/ui/Screen";
import { countCompletedLessons, findLesson, type CourseUnit } from "@/data/course";
import type { LessonResponse } from "@/data/generated";
import { progressOperation } from "@/data/operations/learner";
import { useCourse } from "@/hooks/useCourse";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useToday } from "@/hooks/useToday";
import { signalAnswer } from "@/services/haptics";
import { useIsOnline } from "@/stores/connection";
import { usePendingWrites } from "@/stores/outbox/outbox";
import { formatCount } from "@/utils/text";

import { StreakCard } from "./StreakCard";

type Props = { lesson: LessonResponse; isRedo: boolean };

function describeUnitProgress(unit: CourseUnit): string {
  const { title, lessons } = unit;
  const completedCount = countCompletedLessons(unit);
  if (completedCount === lessons.length) return `${title} · Unit finished!`;
  return `${title} · ${completedCount}\u00a0of\u00a0${lessons.length}\u00a0done`;
}

export function LessonSummary({ lesson, isRedo }: Props) {
  const navigation = useNavigation();
  const ringSize = useIsShortScreen() ? 76 : 112;
  const units = useCourse().data?.units ?? [];
  const today = useToday().data;
  // The outbox keeps order, so the lesson's answers are sent once its last progress write is.
  const isPending = usePendingWrites(progressOperation).some(
    ({ lessonId }) => lessonId === lesson.id,
  );
  const location = findLesson(units, lesson.id);
  const score = isPending ? null : (location?.lesson.progress?.score ?? null);
  const wordCount = formatCount(lesson.vocabulary.length, "word");
  const newWordsCaption = useIsOnline() ? "added to review" : "to review once you’re online";
  useEffect(() => signalAnswer(true), []);

  return (
    <Screen
      footer={
        <Button
          label="Back to Today"
          onPress={() => navigation.navigate("Tabs", { screen: "Today" }, { pop: true })}
        />
      }
    >
      <View style={styles.result}>
        <Hanamaru innerSize={ringSize}>
          {score === null ? (
            <Icon name="check-bold" size={ringSize * 0.7} />
          ) : (
            <ProgressRing
              label={`Lesson score ${score} out of 100`}
              text={String(score)}
              fraction={score / 100}
              size={ringSize}
            />
          )}
        </Hanamaru>
        {location && (
          <AppText variant="overline" isCentred style={styles.unit}>
            {describeUnitProgress(location.unit)}
          </AppText>
        )}
        <AppText role="heading" variant="display" isCentred>
          Lesson complete
        </AppText>
        <AppText isCentred>
          {isPending
            ? "Your score is pending until your answers sync."
            : `Well done! You finished “${lesson.title}”.`}
        </AppText>
      </View>
      {today && <StreakCard today={today} />}
      <Card>
        <AppText variant="overline">
          {wordCount} {isRedo ? "in your deck" : newWordsCaption}
        </AppText>
        <View style={styles.words}>
          {lesson.vocabulary.map(({ id, line }) => (
            <JapaneseText key={id} text={line} />
          ))}
        </View>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingVertical: 12,
  },
  unit: { marginTop: 6 },
  words: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: 20,
    rowGap: 8,
  },
});
