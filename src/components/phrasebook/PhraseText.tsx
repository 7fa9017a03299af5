import { AppText } from "@/components/ui/AppText";
import { JapaneseText } from "@/components/ui/JapaneseText";
import type { SavedPhrase } from "@/data/operations/phrases";

type Props = { phrase: Pick<SavedPhrase, "jp" | "line"> };

/** A phrase that the server has not annotated yet is shown as it was typed. */
export function PhraseText({ phrase: { jp, line } }: Props) {
  return line ? <JapaneseText text={line} /> : <AppText variant="heading">{jp}</AppText>;
}
