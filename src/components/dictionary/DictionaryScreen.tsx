import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { CardList } from "@/components/ui/CardList";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { StackHeader } from "@/components/ui/StackHeader";
import { createDictionarySearchQuery } from "@/data/dictionary";
import type { DictionaryMatch } from "@/data/generated";
import { omitPausedPlaceholder } from "@/data/placeholders";
import { useSearchText } from "@/hooks/useSearchText";
import { GAP, SCREEN_MARGIN } from "@/theme/tokens";

import { DictionaryCredit } from "./DictionaryCredit";
import { EntrySheet } from "./EntrySheet";
import { MatchRow } from "./MatchRow";
import { NoMatches, OFFLINE_MESSAGE } from "./NoMatches";
import { SearchSuggestions } from "./SearchSuggestions";

type Props = StaticScreenProps<{ query?: string }>;

export function DictionaryScreen({ route }: Props) {
  const { search, fieldProps } = useSearchText(route.params?.query);
  const [openMatch, setOpenMatch] = useState<DictionaryMatch | null>(null);
  const hasSearch = search !== "";
  const query = omitPausedPlaceholder(
    useQuery({ ...createDictionarySearchQuery(search), enabled: hasSearch }),
  );

  function openEntry(match: DictionaryMatch) {
    Keyboard.dismiss();
    setOpenMatch(match);
  }

  const status = (
    <QueryView query={query} skeletonHeights={[76, 76, 76, 76]} offlineMessage={OFFLINE_MESSAGE}>
      {({ isImported }) => (
        <NoMatches
          isImported={isImported}
          message="Check the spelling, or try the word in English or kana."
        />
      )}
    </QueryView>
  );

  return (
    <Screen header={<StackHeader title="Dictionary" />} isScrollable={false}>
      <View style={styles.search}>
        <SearchField
          label="Search the dictionary"
          placeholder="食べた, taberu, eat"
          autoFocus={!route.params?.query}
          {...fieldProps}
        />
      </View>
      <CardList
        key={search}
        items={(hasSearch && query.data?.matches) || []}
        renderRow={(match) => <MatchRow match={match} onPress={() => openEntry(match)} />}
        ListEmptyComponent={
          hasSearch ? status : <SearchSuggestions onSelect={fieldProps.onChangeText} />
        }
        ListFooterComponent={<DictionaryCredit />}
      />
      {openMatch && (
        <EntrySheet
          title={`Dictionary: ${openMatch.word}`}
          entryId={openMatch.id}
          onClose={() => setOpenMatch(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP },
});
