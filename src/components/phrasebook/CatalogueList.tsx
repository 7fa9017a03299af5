import { useInfiniteQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CardList } from "@/components/ui/CardList";
import { QueryView } from "@/components/ui/QueryView";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { CataloguePhrase } from "@/data/generated";
import type { SavedPhrase } from "@/data/operations/phrases";
import { createPhraseSearchQuery } from "@/data/phrases";
import { omitPausedPlaceholder } from "@/data/placeholders";
import { useHasSubscription } from "@/hooks/useHasSubscription";
import { useSavedPhrases } from "@/hooks/useSavedPhrases";
import { GAP } from "@/theme/tokens";

import { CatalogueFilters, type Filters } from "./CatalogueFilters";
import { CatalogueRow } from "./CatalogueRow";

const OFFLINE_MESSAGE = "The full phrasebook needs a connection. Your saved phrases work offline.";
const ROW_HEIGHT = 84;

type Props = { search: string; header: ReactNode; onOpen: (phrase: SavedPhrase) => void };

export function CatalogueList({ search, header, onOpen }: Props) {
  const [filters, setFilters] = useState<Filters>({});
  const query = useInfiniteQuery(createPhraseSearchQuery({ ...filters, search }));
  const results = omitPausedPlaceholder(query);
  const savedPhrases = useSavedPhrases().data;
  const hasSubscription = useHasSubscription();
  const phrases = results.data?.pages.flatMap((page) => page.items) ?? [];
  // A skeleton that stayed mounted below the last row would pulse unseen.
  const isNextPagePending =
    query.hasNextPage && (query.isFetchingNextPage || query.isPaused || query.isError);
  const isFiltered = Object.values(filters).some(Boolean);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  function renderRow(phrase: CataloguePhrase) {
    const savedPhrase = savedPhrases?.find(({ phraseId }) => phraseId === phrase.id);
    return (
      <CatalogueRow
        phrase={phrase}
        savedPhrase={savedPhrase}
        hasSubscription={hasSubscription}
        onOpen={onOpen}
      />
    );
  }

  const emptyState = (
    <QueryView
      query={results}
      skeletonHeights={Array(5).fill(ROW_HEIGHT)}
      offlineMessage={OFFLINE_MESSAGE}
    >
      {() => (
        <StatusMessage
          icon="magnify"
          title="No phrases match"
          message="Try fewer words, or add a phrase of your own with +."
          action={
            isFiltered ? { label: "Clear filters", onPress: () => setFilters({}) } : undefined
          }
        />
      )}
    </QueryView>
  );
  const nextPageState = (
    <View style={styles.nextPage}>
      <QueryView
        query={{ ...results, data: undefined, refetch: query.fetchNextPage }}
        skeletonHeights={[ROW_HEIGHT]}
        offlineMessage={OFFLINE_MESSAGE}
      >
        {() => null}
      </QueryView>
    </View>
  );

  return (
    <CardList
      items={phrases}
      renderRow={renderRow}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <>
          {header}
          <CatalogueFilters
            filters={filters}
            resultCount={results.data?.pages[0]?.totalCount}
            onChange={setFilters}
          />
        </>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={isNextPagePending && phrases.length > 0 ? nextPageState : undefined}
    />
  );
}

const styles = StyleSheet.create({
  nextPage: { paddingTop: GAP },
});
