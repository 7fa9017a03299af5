import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";

const EXAMPLES = [
  { search: "食べなかった", description: "Any form of a word", icon: "syllabary-hiragana" },
  { search: "daijoubu", description: "Romaji, as you heard it", icon: "ear-hearing" },
  { search: "water", description: "A meaning in English", icon: "translate" },
  { search: "駅まで歩こう", description: "A sentence, word by word", icon: "text" },
] as const;

type Props = { onSelect: (search: string) => void };

export function SearchSuggestions({ onSelect }: Props) {
  return (
    <View style={styles.suggestions}>
      <AppText role="heading" variant="overline" tone="secondary">
        Ways to search
      </AppText>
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
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: 8, paddingTop: 8 },
});
