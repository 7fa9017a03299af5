import { useState } from "react";

import type { Line } from "@/data/generated";
import { addSavedPhrase } from "@/stores/phrases";

import { PanelAction } from "./PanelAction";

type Props = { line: Line };

export function SavePhraseButton({ line }: Props) {
  const [isSaved, setIsSaved] = useState(false);

  function savePhrase() {
    if (isSaved) return;
    setIsSaved(true);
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
