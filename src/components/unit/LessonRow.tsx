import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListRow } from "@/components/ui/ListRow";
import type { CourseLesson, LessonLocation } from "@/data/course";
import { useOpenLesson } from "@/hooks/useOpenLesson";
import { useAppTheme } from "@/theme/theme";
import { capitaliseText } from "@/utils/text";

import { DownloadButton } from "./DownloadButton";

type Props = { location: LessonLocation };

const BADGE_SIZE = 36;

function describeLesson({ status, progress, order, register, canTryFree }: CourseLesson): string {
  const score = progress?.score ?? null;
  if (status === "completed") return score === null ? "Completed" : `Completed · ${score}`;
  const description = {
    locked: canTryFree ? "Try it free" : "Full course",
    not_reached: `After lesson ${order - 1}`,
    available: "Ready to start",
    in_progress: "In progress",
  }[status];
  return `${description} · ${capitaliseText(register)}`;
}

function StatusBadge({ lesson: { status, canTryFree } }: { lesson: CourseLesson }) {
  const { colors } = useAppTheme();
  switch (status) {
    case "locked":
      if (canTryFree) return <IconBadge name="gift-outline" size={BADGE_SIZE} />;
      return <IconBadge name="lock-outline" tone="neutral" size={BADGE_SIZE} />;
    case "not_reached":
      return <IconBadge name="timer-sand-empty" tone="neutral" size={BADGE_SIZE} />;
    case "completed":
      return <IconBadge name="check" tone="success" size={BADGE_SIZE} />;
    case "available":
    case "in_progress":
      return (
        <View style={[styles.playBadge, { backgroundColor: colors.primary }]}>
          <Icon name="play" size={22} colour={colors.onPrimary} />
        </View>
      );
  }
}

export function LessonRow({ location }: Props) {
  const openLesson = useOpenLesson();
  const { lesson } = location;
  return (
    <ListRow
      title={lesson.title}
      description={describeLesson(lesson)}
      leading={<StatusBadge lesson={lesson} />}
      trailing={lesson.status === "locked" ? undefined : <DownloadButton lesson={lesson} />}
      onPress={() => openLesson(location)}
    />
  );
}

const styles = StyleSheet.create({
  playBadge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
