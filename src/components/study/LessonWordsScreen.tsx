import { useNavigation } from "@react-navigation/native";
import { FlatList, StyleSheet } from "react-native";

import { IconBadge } from "@/components/ui/IconBadge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { CourseLesson, CourseUnit } from "@/data/course";
import { useCourse } from "@/hooks/useCourse";
import { ColourScope } from "@/theme/ColourScope";
import { LIST_WINDOW_SIZE, SCREEN_MARGIN } from "@/theme/tokens";

/** More than a screen of finished units. */
const INITIAL_UNIT_COUNT = 3;

export function LessonWordsScreen() {
  const navigation = useNavigation();
  const query = useCourse();
  const startedUnits = query.data?.units
    .map((unit) => ({ ...unit, lessons: unit.lessons.filter(({ progress }) => progress) }))
    .filter(({ lessons }) => lessons.length > 0);
  const openCourse = () => navigation.navigate("Tabs", { screen: "Course" }, { pop: true });

  const emptyState = (
    <QueryView query={query} skeletonHeights={[16, 140, 16, 140]}>
      {() => (
        <StatusMessage
          icon="view-grid"
          title="Start a lesson first"
          message="Its words will be here to practise whenever you like."
          action={{ label: "Open the course", onPress: openCourse }}
        />
      )}
    </QueryView>
  );

  return (
    <Screen header={<StackHeader title="Choose a lesson" />} isScrollable={false}>
      <FlatList
        tabIndex={0}
        data={startedUnits}
        renderItem={({ item }) => <UnitLessons unit={item} />}
        initialNumToRender={INITIAL_UNIT_COUNT}
        windowSize={LIST_WINDOW_SIZE}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function UnitLessons({ unit }: { unit: CourseUnit }) {
  const navigation = useNavigation();

  function openLessonWords({ id: lessonId, status }: CourseLesson) {
    if (status === "locked") navigation.navigate("Paywall", {});
    else navigation.navigate("Drills", { lessonId });
  }

  return (
    <ColourScope unitColour={unit.colour}>
      <Section title={unit.title}>
        <ListGroup>
          {unit.lessons.map((lesson) => (
            <ListRow
              key={lesson.id}
              title={lesson.title}
              description={
                lesson.status === "locked" ? "Subscribe to open" : `Lesson ${lesson.order}`
              }
              leading={<IconBadge name={lesson.status === "locked" ? "lock-outline" : "cards"} />}
              onPress={() => openLessonWords(lesson)}
            />
          ))}
        </ListGroup>
      </Section>
    </ColourScope>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 14, padding: SCREEN_MARGIN, paddingTop: 4 },
});
