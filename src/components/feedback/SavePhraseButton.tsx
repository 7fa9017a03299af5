import { useState } from "react";

import type { Line } from "@/data/generated";
import { useSavedPhrases } from "@/hooks/useSavedPhrases";
import { addSavedPhrase } from "@/stores/phrases";

import { PanelAction } from "./PanelAction";

type Props = { line: Line };

export function SavePhraseButton({ line }: Props) {
  // The list has no data offline before its first load, so the press is remembered as well.
  const [isPressed, setIsPressed] = useState(false);
  const savedPhrases = useSavedPhrases().data ?? [];
  const isSaved = isPressed || savedPhrases.some(({ jp }) => jp === line.text);

  function savePhrase() {
    if (isSaved) return;
    setIsPressed(true);
    void addSavedPhrase({ jp: line.text, reading: line.reading, meaning: line.meaning });
  }

  return (
    <PanelAction
      label={isSaved ? "Saved" : "Save phrase"}
      icon={isSaved ? "bookmark-check" : "bookmark-outline"}
      variant="tonal"
      onPress={savePhrase}
    />
  );
}
