import { useEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useRecording } from "@/hooks/useRecording";
import { getServices } from "@/services/services";
import { useAppTheme } from "@/theme/theme";
import { formatDuration } from "@/utils/time";

import { Waveform } from "./Waveform";

type Props = { onRecorded: (uri: string) => unknown; size?: number };

/** A smaller button sits in a toolbar, which has no room for the waveform. */
const WAVEFORM_MINIMUM_SIZE = 80;
const HALO_RATIO = 1.28;
/** Lets the thumb drift without ending the recording. */
const PRESS_RETENTION_OFFSET = 200;

export function RecordButton({ onRecorded, size = 104 }: Props) {
  const { colors } = useAppTheme();
  const { meter, message, startRecording, stopRecording } = useRecording(onRecorded);
  // A screen reader activates a control with a tap, and cannot hold it.
  const [isTapMode, setIsTapMode] = useState(false);
  useEffect(() => void getServices().isScreenReaderEnabled().then(setIsTapMode), []);
  useAnnouncement(message);

  const idleLabel = isTapMode ? "Tap to speak" : "Hold to speak";
  const stopLabel = isTapMode ? "Tap to check" : "Release to check";
  const handlers = isTapMode
    ? { onPress: meter ? stopRecording : () => void startRecording() }
    : { onPressIn: () => void startRecording(), onPressOut: stopRecording };
  const getCircleStyle = (diameter: number) => ({
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
  });

  return (
    <View style={styles.control}>
      {size >= WAVEFORM_MINIMUM_SIZE && (
        <Waveform levels={meter?.levels ?? []} height={size * 0.42} />
      )}
      <Pressable
        role="button"
        aria-label={meter && isTapMode ? stopLabel : idleLabel}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        style={({ pressed }) => [
          styles.centred,
          getCircleStyle(size * HALO_RATIO),
          (pressed || meter) && { backgroundColor: colors.outlineVariant },
        ]}
        {...handlers}
      >
        <View style={[styles.centred, getCircleStyle(size), { backgroundColor: colors.primary }]}>
          <Icon name="microphone" size={size * 0.48} colour={colors.onPrimary} />
        </View>
      </Pressable>
      <AppText variant="label" isCentred>
        {meter
          ? `${formatDuration(meter.durationMilliseconds)} · ${stopLabel}`
          : (message ?? idleLabel)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexShrink: 1, alignItems: "center", gap: 4 },
  centred: { alignItems: "center", justifyContent: "center" },
});
