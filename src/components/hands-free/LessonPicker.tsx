import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import type { LessonSummary } from "@/data/generated";
import { formatCount } from "@/utils/text";

import type { QueueItem } from "./useListeningQueue";

type Props = {
  items: QueueItem[];
  currentLesson: LessonSummary;
  onSelect: (lineIndex: number) => void;
  onClose: () => void;
};

export function LessonPicker({ items, currentLesson, onSelect, onClose }: Props) {
  const lessons = [...new Set(items.map(({ lesson }) => lesson))];
  return (
    <Sheet title="Jump to a lesson" onClose={onClose}>
      <ListGroup>
        {lessons.map((lesson) => {
          const isOfLesson = (item: QueueItem) => item.lesson === lesson;
          const lineCount = formatCount(items.filter(isOfLesson).length, "line");
          const isCurrent = lesson === currentLesson;
          return (
            <ListRow
              key={lesson.id}
              title={lesson.title}
              description={`${isCurrent ? "Now playing" : `Lesson ${lesson.order}`} · ${lineCount}`}
              leading={<Icon name={isCurrent ? "volume-high" : "play-outline"} />}
              onPress={() => {
                onSelect(items.findIndex(isOfLesson));
                onClose();
              }}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
