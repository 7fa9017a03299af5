import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";

import type { Syllabary } from "./KanaTile";

/** What lessons and feedback mention, and a grid of sounds cannot show. */
const NOTES: Record<Syllabary, { title: string; description: string }[]> = {
  hiragana: [
    {
      title: "Small っ is a silent beat",
      description: "Romaji doubles the next letter: まって is matte, said ma · te.",
    },
    {
      title: "A long vowel is two beats",
      description: "Romaji puts a bar on it: そう is sō. To type it, write sou.",
    },
    {
      title: "は can be wa, and へ can be e",
      description: "They change when they follow a word as a marker: わたしは is watashi wa.",
    },
  ],
  katakana: [
    {
      title: "Small ッ is a silent beat",
      description: "Romaji doubles the next letter: カップ is kappu, said ka · pu.",
    },
    {
      title: "ー makes a vowel two beats",
      description: "Romaji puts a bar on it: ビール is bīru. To type it, write biiru.",
    },
  ],
};

export function SpellingNotes({ syllabary }: { syllabary: Syllabary }) {
  return (
    <Section title="Good to know">
      <ListGroup>
        {NOTES[syllabary].map((note) => (
          <ListRow key={note.title} {...note} />
        ))}
      </ListGroup>
    </Section>
  );
}
