import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { JapaneseText } from "@/components/ui/JapaneseText";
import { PreferenceControls } from "@/components/ui/PreferenceControls";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { StackHeader } from "@/components/ui/StackHeader";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { CourseUnit } from "@/data/course";
import { useContentWidth } from "@/hooks/useContentWidth";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { GAP } from "@/theme/tokens";

import { LessonPicker } from "./LessonPicker";
import { PhaseIndicator } from "./PhaseIndicator";
import { getLineIndex } from "./tracks";
import type { QueueItem } from "./useListeningQueue";
import { usePlayback } from "./usePlayback";

type Props = { unit: CourseUnit; items: QueueItem[] };

export function HandsFreePlayer({ unit, items }: Props) {
  const isShortScreen = useIsShortScreen();
  const lineWidth = useContentWidth();
  const { playback, trackIndex, isPlaying, isFinished } = usePlayback(items, unit.title);
  const [openSheet, setOpenSheet] = useState<"lessons" | "options" | null>(null);
  const lineIndex = getLineIndex(trackIndex);
  const { line, lesson } = items[lineIndex]!;
  const lessonCount = new Set(items.map((item) => item.lesson)).size;
  const idleButton = isFinished
    ? ({ icon: "replay", label: "Play again" } as const)
    : ({ icon: "play", label: "Play" } as const);

  const header = (
    <StackHeader
      exit="close"
      title={unit.title}
      subtitle={`Lesson ${lesson.order} · ${lesson.title}`}
      action={
        <IconButton
          icon="tune-variant"
          label="Text and audio"
          onPress={() => setOpenSheet("options")}
        />
      }
    />
  );
  const footer = (
    <>
      <View style={styles.controls}>
        <IconButton
          icon="skip-previous"
          label="Previous line"
          size={64}
          isDisabled={lineIndex === 0}
          onPress={() => playback?.skipToLine(lineIndex - 1)}
        />
        <IconButton
          {...(isPlaying ? { icon: "pause", label: "Pause" } : idleButton)}
          variant="filled"
          size={isShortScreen ? 76 : 112}
          isDisabled={!playback}
          onPress={() => (isPlaying ? playback?.pause() : playback?.play())}
        />
        <IconButton
          icon="skip-next"
          label="Next line"
          size={64}
          isDisabled={lineIndex === items.length - 1}
          onPress={() => playback?.skipToLine(lineIndex + 1)}
        />
      </View>
      <View style={!isShortScreen && styles.spaciousProgress}>
        <ProgressBar label="Listening progress" fraction={(lineIndex + 1) / items.length} />
        <View style={styles.position}>
          <AppText variant="caption" style={styles.positionText}>
            {`Line ${lineIndex + 1} of ${items.length}`}
            {lessonCount < unit.lessons.length &&
              ` · ${lessonCount} of ${unit.lessons.length} lessons`}
          </AppText>
          <IconButton
            icon="playlist-play"
            label="Jump to a lesson"
            onPress={() => setOpenSheet("lessons")}
          />
        </View>
      </View>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {isFinished ? (
        <StatusMessage
          icon="check"
          title="Nicely done"
          message="That was the last line. Your listening time counts towards today’s goal."
        />
      ) : (
        <>
          <PhaseIndicator trackIndex={trackIndex} />
          <View style={styles.line}>
            <JapaneseText
              text={line}
              lineWidth={lineWidth}
              size={isShortScreen ? 24 : 32}
              isCentred
            />
            {line.meaning !== null && (
              <AppText variant="heading" isCentred>
                {line.meaning}
              </AppText>
            )}
          </View>
          {line.isSynthetic && (
            <AppText variant="footnote" tone="secondary" isCentred>
              Synthetic voice
            </AppText>
          )}
        </>
      )}
      {openSheet === "options" && (
        <Sheet title="Text and audio" onClose={() => setOpenSheet(null)}>
          <PreferenceControls />
        </Sheet>
      )}
      {openSheet === "lessons" && (
        <LessonPicker
          items={items}
          currentLesson={lesson}
          onSelect={(index) => playback?.skipToLine(index)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, justifyContent: "center", gap: GAP },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-evenly" },
  spaciousProgress: { paddingTop: 32 },
  position: { flexDirection: "row", alignItems: "center", gap: GAP },
  positionText: { flex: 1 },
});
