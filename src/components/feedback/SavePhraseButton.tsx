import { useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "@/components/ui/Button";
import type { Line } from "@/data/generated";
import { addSavedPhrase } from "@/stores/phrases";

type Props = { line: Line; style: StyleProp<ViewStyle> };

export function SavePhraseButton({ line, style }: Props) {
  const [isSaved, setIsSaved] = useState(false);

  function savePhrase() {
    if (isSaved) return;
    setIsSaved(true);
    void addSavedPhrase({ jp: line.text, reading: line.reading, meaning: line.meaning });
  }

  return (
    <Button
      label={isSaved ? "Saved" : "Save phrase"}
      icon={isSaved ? "bookmark-check" : "bookmark-outline"}
      variant="tonal"
      style={style}
      onPress={savePhrase}
    />
  );
}
