import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import type { DictionaryEntryResponse } from "@/data/generated";
import { useIsInDeck } from "@/hooks/useIsInDeck";
import { addCustomCard } from "@/stores/deck";

type Props = { entry: DictionaryEntryResponse };

export function AddToDeckButton({ entry: { word, reading, line } }: Props) {
  const isInDeck = useIsInDeck({ word, reading });
  if (isInDeck) return <Notice tone="success" icon="check-circle" message="In your deck" />;
  return (
    <Button
      label="Add to deck"
      icon="plus"
      onPress={() => void addCustomCard({ word, reading, meaning: line.meaning ?? "" })}
    />
  );
}
