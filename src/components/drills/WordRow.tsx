import type { ComponentProps } from "react";

import { AudioButton } from "@/components/ui/AudioButton";
import { ListRow } from "@/components/ui/ListRow";
import { usePreferencesStore } from "@/stores/preferences";

import { formatMeanings, type DrillItem } from "./drillItems";

type Props = { item: DrillItem } & Pick<ComponentProps<typeof ListRow>, "trailing" | "onPress">;

/** A word and its meaning in a list, by default with a button that plays it. */
export function WordRow({ item, trailing, onPress }: Props) {
  const { script, isRomajiShown } = usePreferencesStore();
  const { word, reading, line } = item;
  const hasReading = script === "furigana" && word !== reading;
  const title = script === "kana" ? reading : word + (hasReading ? `（${reading}）` : "");
  const meanings = formatMeanings(item);
  return (
    <ListRow
      title={title}
      description={isRomajiShown ? `${line.romaji} · ${meanings}` : meanings}
      trailing={trailing ?? <AudioButton audioKey={line.audioKey} label={`Play ${word}`} />}
      onPress={onPress}
    />
  );
}
