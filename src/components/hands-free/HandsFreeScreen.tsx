import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconBadge } from "@/components/ui/IconBadge";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { CourseLesson, CourseUnit } from "@/data/course";
import { useCourse } from "@/hooks/useCourse";
import { ColourScope } from "@/theme/ColourScope";

import { HandsFreePlayer } from "./HandsFreePlayer";
import { useListeningQueue } from "./useListeningQueue";

type Props = StaticScreenProps<{ unitId: string }>;

function StatusScreen({ children }: { children: ReactNode }) {
  return (
    <Screen header={<StackHeader exit="close" title="Listen hands-free" />}>{children}</Screen>
  );
}

function QueueLoader({ unit, lessons }: { unit: CourseUnit; lessons: CourseLesson[] }) {
  const { query, loadedFraction } = useListeningQueue(lessons);
  if (query.data) return <HandsFreePlayer unit={unit} items={query.data} />;
  return (
    <StatusScreen>
      {query.isFetching ? (
        <View style={styles.loading}>
          <View style={styles.badge}>
            <IconBadge name="headphones" size={72} />
          </View>
          <AppText role="heading" variant="title" isCentred>
            Getting the audio ready
          </AppText>
          <AppText isCentred>
            Hear each line, say it in the pause, then hear it again. It keeps going with your screen
            locked.
          </AppText>
          <ProgressBar label="Loading audio" fraction={loadedFraction} />
        </View>
      ) : (
        <QueryView
          query={query}
          offlineMessage="This unit isn’t on your phone. Download its lessons to listen anywhere."
        >
          {() => null}
        </QueryView>
      )}
    </StatusScreen>
  );
}

export function HandsFreeScreen({ route }: Props) {
  const navigation = useNavigation();
  const course = useCourse();
  const unit = course.data?.units.find(({ id }) => id === route.params.unitId);
  const openLessons = unit?.lessons.filter(({ status }) => status !== "locked") ?? [];
  return (
    <ColourScope unitColour={unit?.colour} isFullColour>
      {unit && openLessons.length > 0 ? (
        <QueueLoader key={openLessons.length} unit={unit} lessons={openLessons} />
      ) : (
        <StatusScreen>
          <QueryView query={course}>
            {() => (
              <StatusMessage
                icon="lock-outline"
                title="Part of the full course"
                message="Subscribe to listen to this unit."
                action={{ label: "See plans", onPress: () => navigation.navigate("Paywall", {}) }}
              />
            )}
          </QueryView>
        </StatusScreen>
      )}
    </ColourScope>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: "center", gap: 16, padding: 20 },
  badge: { alignSelf: "center" },
});
