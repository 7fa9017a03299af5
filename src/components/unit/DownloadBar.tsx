import { useNavigation } from "@react-navigation/native";
import prettyBytes from "pretty-bytes";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import type { LessonSummary } from "@/data/generated";
import { isCurrent, isDownloaded, useDownloadsStore } from "@/stores/downloads/records";
import { cancelDownloads, downloadLesson, useTransfersStore } from "@/stores/downloads/transfers";
import { GAP } from "@/theme/tokens";

type Props = { lessons: LessonSummary[] };

export function DownloadBar({ lessons }: Props) {
  const navigation = useNavigation();
  const records = useDownloadsStore((state) => state.records);
  const activeIds = useTransfersStore(
    useShallow((transfers) => lessons.map(({ id }) => id).filter((id) => transfers[id])),
  );
  const downloadedCount = lessons.filter(({ id }) => isDownloaded(records[id])).length;
  const missingLessons = lessons.filter((lesson) => !isCurrent(records[lesson.id], lesson));
  const missingByteCount = missingLessons.reduce((sum, lesson) => sum + lesson.downloadBytes, 0);

  function getAction() {
    if (missingLessons.length === 0)
      return {
        label: "Storage",
        icon: "database",
        onPress: () => navigation.navigate("Storage"),
      } as const;
    if (missingLessons.every(({ id }) => activeIds.includes(id)))
      return { label: "Cancel", icon: "close", onPress: () => cancelDownloads(activeIds) } as const;
    const onPress = () => missingLessons.forEach(({ id }) => void downloadLesson(id));
    return { label: "Download all", icon: "download", onPress } as const;
  }

  return (
    <View style={styles.bar}>
      <View>
        <AppText variant="caption">{`${downloadedCount} of ${lessons.length} downloaded`}</AppText>
        <AppText variant="footnote" tone="secondary">
          {missingLessons.length > 0
            ? `${prettyBytes(missingByteCount)} to go`
            : "Ready for offline"}
        </AppText>
      </View>
      <Button variant="tonal" isCompact {...getAction()} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 4,
    rowGap: GAP,
  },
});
