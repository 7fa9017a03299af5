import { useNavigation, type StaticScreenProps } from "@react-navigation/native";

import { Button } from "@/components/ui/Button";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { CourseUnit } from "@/data/course";
import { useCourse } from "@/hooks/useCourse";
import { ColourScope } from "@/theme/ColourScope";
import { useAppTheme } from "@/theme/theme";

import { DownloadBar } from "./DownloadBar";
import { LessonRow } from "./LessonRow";
import { UnitHero } from "./UnitHero";

type Props = StaticScreenProps<{ unitId: string }>;

function UnitDetails({ unit }: { unit: CourseUnit }) {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const lockedLessons = unit.lessons.filter(({ status }) => status === "locked");
  const isFullyLocked = lockedLessons.length === unit.lessons.length;
  const openPaywall = () => navigation.navigate("Paywall", { lessonId: lockedLessons[0]?.id });
  const openHandsFree = () => navigation.navigate("HandsFree", { unitId: unit.id });
  return (
    <Screen
      header={<StackHeader />}
      headerColour={colors.primaryContainer}
      footer={
        lockedLessons.length > 0 ? (
          <Button label="See plans" icon="lock-open-variant-outline" onPress={openPaywall} />
        ) : (
          <DownloadBar lessons={unit.lessons} />
        )
      }
      footerColour={colors.surface}
    >
      <UnitHero unit={unit} />
      <ListGroup>
        {unit.lessons.map((lesson) => (
          <LessonRow key={lesson.id} location={{ unit, lesson }} />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          title="Listen hands-free"
          description={isFullyLocked ? "Part of the full course" : "Hear it, say it, hear it again"}
          leading={<IconBadge name="headphones" size={36} />}
          onPress={isFullyLocked ? openPaywall : openHandsFree}
        />
      </ListGroup>
    </Screen>
  );
}

export function UnitScreen({ route }: Props) {
  const course = useCourse();
  const unit = course.data?.units.find(({ id }) => id === route.params.unitId);
  if (unit) {
    return (
      <ColourScope unitColour={unit.colour}>
        <UnitDetails unit={unit} />
      </ColourScope>
    );
  }
  return (
    <Screen header={<StackHeader />}>
      <QueryView query={course} skeletonHeights={[120, 340, 68]}>
        {() => (
          <StatusMessage
            icon="view-grid-outline"
            title="This unit has left the course"
            message="Go back to choose another. Your progress is safe."
          />
        )}
      </QueryView>
    </Screen>
  );
}
