import { useNavigation } from "@react-navigation/native";

import { AppText } from "@/components/ui/AppText";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { CourseLesson, CourseUnit } from "@/data/course";
import { useCourse } from "@/hooks/useCourse";
import { ColourScope } from "@/theme/ColourScope";

export function LessonWordsScreen() {
  const query = useCourse();
  return (
    <Screen header={<StackHeader title="Choose a lesson" />}>
      <QueryView query={query} skeletonHeights={[16, 140, 16, 140]}>
        {({ units }) => <StartedLessons units={units} />}
      </QueryView>
    </Screen>
  );
}

function StartedLessons({ units }: { units: CourseUnit[] }) {
  const navigation = useNavigation();
  const startedUnits = units
    .map((unit) => ({ ...unit, lessons: unit.lessons.filter(({ progress }) => progress) }))
    .filter(({ lessons }) => lessons.length > 0);

  function openLessonWords({ id: lessonId, status }: CourseLesson) {
    if (status === "locked") navigation.navigate("Paywall", {});
    else navigation.navigate("Drills", { lessonId });
  }

  if (startedUnits.length === 0) {
    const openCourse = () => navigation.navigate("Tabs", { screen: "Course" }, { pop: true });
    return (
      <StatusMessage
        icon="view-grid"
        title="Start a lesson first"
        message="Its words will be here to practise whenever you like."
        action={{ label: "Open the course", onPress: openCourse }}
      />
    );
  }
  return startedUnits.map((unit) => (
    <ColourScope key={unit.id} unitColour={unit.colour}>
      <AppText role="heading" variant="overline" tone="secondary">
        {unit.title}
      </AppText>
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
    </ColourScope>
  ));
}
