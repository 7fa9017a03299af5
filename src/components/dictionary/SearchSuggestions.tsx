import { IconBadge } from "@/components/ui/IconBadge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";

const EXAMPLES = [
  { search: "食べなかった", description: "Any form of a word", icon: "syllabary-hiragana" },
  { search: "daijoubu", description: "Romaji, as you heard it", icon: "ear-hearing" },
  { search: "water", description: "A meaning in English", icon: "translate" },
  { search: "駅まで歩こう", description: "A sentence, word by word", icon: "text" },
] as const;

type Props = { onSelect: (search: string) => void };

export function SearchSuggestions({ onSelect }: Props) {
  return (
    <Section title="Ways to search">
      <ListGroup>
        {EXAMPLES.map(({ search, description, icon }) => (
          <ListRow
            key={search}
            title={search}
            description={description}
            leading={<IconBadge name={icon} />}
            onPress={() => onSelect(search)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
