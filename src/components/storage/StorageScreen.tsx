import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { CardList } from "@/components/ui/CardList";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { CourseUnit } from "@/data/course";
import { useCourse } from "@/hooks/useCourse";
import { useDownloadsStore } from "@/stores/downloads/records";
import { removeDownloads } from "@/stores/downloads/transfers";
import { GAP } from "@/theme/tokens";
import { formatCount } from "@/utils/text";

import { DownloadRow } from "./DownloadRow";
import { StorageSummary } from "./StorageSummary";

function DownloadList({ units }: { units: CourseUnit[] }) {
  const navigation = useNavigation();
  const records = useDownloadsStore((state) => state.records);
  const [removalIds, setRemovalIds] = useState<string[]>([]);
  const downloads = units.flatMap((unit) =>
    unit.lessons
      .filter(({ id }) => id in records)
      .map((lesson) => ({ id: lesson.id, unit, lesson })),
  );
  const finishedIds = downloads
    .filter(({ lesson }) => lesson.progress?.isCompleted)
    .map(({ id }) => id);

  function confirmRemoval() {
    void removeDownloads(removalIds);
    setRemovalIds([]);
  }

  const actions = (
    <View style={styles.actions}>
      {finishedIds.length > 0 && (
        <Button
          label="Remove finished lessons"
          variant="tonal"
          onPress={() => setRemovalIds(finishedIds)}
        />
      )}
      <Button
        label="Remove all downloads"
        variant="tonal"
        tone="error"
        onPress={() => setRemovalIds(downloads.map(({ id }) => id))}
      />
    </View>
  );
  return (
    <>
      <CardList
        items={downloads}
        renderRow={({ id, ...download }) => (
          <DownloadRow {...download} onRemove={() => setRemovalIds([id])} />
        )}
        ListHeaderComponent={StorageSummary}
        ListFooterComponent={downloads.length > 0 ? actions : undefined}
        ListEmptyComponent={
          <StatusMessage
            icon="download"
            title="Nothing downloaded"
            message="Download lessons from their unit, and they’ll play on a train or a plane."
            action={{
              label: "Open the course",
              onPress: () => navigation.navigate("Tabs", { screen: "Course" }, { pop: true }),
            }}
          />
        }
      />
      {removalIds.length > 0 && (
        <ConfirmSheet
          title={`Remove ${formatCount(removalIds.length, "download")}?`}
          message="Your progress stays, and you can download lessons again at any time."
          confirmLabel="Remove"
          onConfirm={confirmRemoval}
          onCancel={() => setRemovalIds([])}
        />
      )}
    </>
  );
}

export function StorageScreen() {
  const course = useCourse();
  return (
    <Screen header={<StackHeader title="Storage" />} isScrollable={course.data === undefined}>
      <QueryView query={course}>{({ units }) => <DownloadList units={units} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: GAP, paddingTop: 20 },
});
