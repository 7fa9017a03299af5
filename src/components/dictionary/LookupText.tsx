import { useState, type ComponentProps } from "react";

import { JapaneseText } from "@/components/ui/JapaneseText";
import type { TextWord } from "@/data/generated";

import { LookupSheet } from "./LookupSheet";

/** JapaneseText in which a tapped word opens its dictionary entry. */
export function LookupText(props: Omit<ComponentProps<typeof JapaneseText>, "onWordPress">) {
  const [word, setWord] = useState<TextWord | null>(null);
  return (
    <>
      <JapaneseText {...props} onWordPress={setWord} />
      {word && <LookupSheet word={word} onClose={() => setWord(null)} />}
    </>
  );
}
