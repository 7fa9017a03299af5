import prettyBytes from "pretty-bytes";

import { CoverKanji } from "@/components/ui/CoverKanji";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import type { LessonLocation } from "@/data/course";
import { useDownloadRecord } from "@/hooks/useDownloadRecord";
import { isDownloaded } from "@/stores/downloads/records";
import { useTransfersStore } from "@/stores/downloads/transfers";
import { ColourScope } from "@/theme/ColourScope";

type Props = LessonLocation & { onRemove: () => void };

export function DownloadRow({ unit, lesson, onRemove }: Props) {
  const record = useDownloadRecord(lesson.id);
  const isActive = useTransfersStore((transfers) => transfers[lesson.id] !== undefined);
  const incompleteStatus = isActive ? "Downloading…" : "Interrupted";
  const details = [
    unit.title,
    record && isDownloaded(record) ? prettyBytes(record.byteCount) : incompleteStatus,
    ...(lesson.status === "locked" ? ["Needs a subscription"] : []),
  ];
  return (
    <ListRow
      title={lesson.title}
      description={details.join(" · ")}
      leading={
        <ColourScope unitColour={unit.colour}>
          <CoverKanji kanji={unit.coverKanji} size={28} />
        </ColourScope>
      }
      trailing={
        <IconButton icon="trash-can-outline" label={`Remove ${lesson.title}`} onPress={onRemove} />
      }
    />
  );
}
