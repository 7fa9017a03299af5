import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { createLessonQuery } from "@/data/catalogue";
import { findLesson, getResumeIndex } from "@/data/course";
import { combineQueries } from "@/data/queryState";
import { useCourse } from "@/hooks/useCourse";
import { ColourScope } from "@/theme/ColourScope";

import { LessonPlayer } from "./LessonPlayer";

type Props = StaticScreenProps<{ lessonId: string }>;

export function LessonScreen({ route }: Props) {
  const { lessonId } = route.params;
  const course = useCourse();
  const lessonQuery = useQuery(createLessonQuery(lessonId));
  const location = course.data && findLesson(course.data.units, lessonId);
  return (
    <ColourScope unitColour={location?.unit.colour} isFullColour>
      {lessonQuery.data && course.data ? (
        <LessonPlayer
          key={lessonId}
          lesson={lessonQuery.data}
          initialStepIndex={location ? getResumeIndex(location.lesson) : 0}
          isRedo={location?.lesson.status === "completed"}
        />
      ) : (
        <Screen header={<StackHeader exit="close" title={location?.lesson.title} />}>
          <QueryView
            query={combineQueries([course, lessonQuery], undefined)}
            skeletonHeights={[24, 200, 52]}
            offlineMessage="This lesson isn’t on your phone. Download lessons from their unit to use them anywhere."
          >
            {() => null}
          </QueryView>
        </Screen>
      )}
    </ColourScope>
  );
}
