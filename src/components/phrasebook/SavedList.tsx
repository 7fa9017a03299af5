import { useNavigation } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { CardList } from "@/components/ui/CardList";
import { QueryView } from "@/components/ui/QueryView";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { SavedPhrase } from "@/data/operations/phrases";
import { useHasSubscription } from "@/hooks/useHasSubscription";
import { useSavedPhrases } from "@/hooks/useSavedPhrases";
import { createTextMatcher } from "@/utils/search";

import { SavedRow } from "./SavedRow";
import { usePhrasePractice } from "./usePhrasePractice";

/** About two minutes of speaking. */
const PRACTICE_PHRASE_COUNT = 5;

type Props = { search: string; header: ReactNode; onOpen: (phrase: SavedPhrase) => void };

function filterPhrases(phrases: SavedPhrase[], search: string): SavedPhrase[] {
  if (search === "") return phrases;
  const isMatch = createTextMatcher(search);
  return phrases.filter(({ jp, reading, meaning, note, line }) =>
    isMatch({ text: jp, reading, romaji: line?.romaji ?? "", meaning: `${meaning} ${note ?? ""}` }),
  );
}

export function SavedList({ search, header, onOpen }: Props) {
  const navigation = useNavigation();
  const query = useSavedPhrases();
  const hasSubscription = useHasSubscription();
  const { icon, startPractice } = usePhrasePractice();
  const phrases = useMemo(() => filterPhrases(query.data ?? [], search), [query.data, search]);
  const practiceLines = phrases.flatMap(({ line }) => line ?? []).slice(0, PRACTICE_PHRASE_COUNT);

  function renderRow(phrase: SavedPhrase) {
    return <SavedRow phrase={phrase} hasSubscription={hasSubscription} onOpen={onOpen} />;
  }

  function renderEmptyState(allPhrases: SavedPhrase[]) {
    if (allPhrases.length > 0) {
      return (
        <StatusMessage
          icon="magnify"
          title="No saved phrases match"
          message="Try fewer words, or look in All phrases."
        />
      );
    }
    return (
      <StatusMessage
        icon="bookmark-outline"
        title="Keep the phrases you need"
        message="Save them from lessons, chats and All phrases, or write your own."
        action={{ label: "Write a phrase", onPress: () => navigation.navigate("PhraseEditor", {}) }}
      />
    );
  }

  return (
    <CardList
      items={phrases}
      renderRow={renderRow}
      ListHeaderComponent={
        <>
          {header}
          {practiceLines.length > 1 && (
            <Button
              label={`Practise the latest ${practiceLines.length}`}
              icon={icon}
              variant="tonal"
              onPress={() => startPractice(practiceLines)}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <QueryView query={query} skeletonHeights={[84, 84, 84]}>
          {renderEmptyState}
        </QueryView>
      }
    />
  );
}
