import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { Skeleton } from "@/components/ui/Skeleton";
import { StackHeader } from "@/components/ui/StackHeader";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useDueCards } from "@/hooks/useDueCards";
import { useSearchText } from "@/hooks/useSearchText";
import { GAP, SCREEN_MARGIN } from "@/theme/tokens";
import { formatCount } from "@/utils/text";

import { DeckList } from "./DeckList";
import { useDeckCards } from "./useDeckCards";

const PARTIAL_DECK_MESSAGE = "While you’re offline, only the words due soonest are here.";

export function DeckScreen() {
  const navigation = useNavigation();
  const { search, fieldProps } = useSearchText();
  const query = useDeckCards(search);
  const cardCount = useDueCards().data?.cardCount;
  const subtitle = cardCount ? formatCount(cardCount, "word") : undefined;

  const listFooter = (
    <View style={styles.footer}>
      {query.isNextPageLoading && <Skeleton heights={[68]} />}
      {query.hasNextPageFailed && (
        <Button label="Retry loading more" variant="tonal" onPress={query.loadNextPage} />
      )}
      {query.isPartial && (
        <AppText variant="caption" tone="secondary" isCentred>
          {PARTIAL_DECK_MESSAGE}
        </AppText>
      )}
    </View>
  );

  function renderEmptyState() {
    if (query.isPartial) {
      return (
        <StatusMessage
          icon="cloud-off-outline"
          title="No words found"
          message={PARTIAL_DECK_MESSAGE}
        />
      );
    }
    const onPress = () => navigation.navigate("Dictionary", { query: search });
    return search === "" ? (
      <StatusMessage
        icon="cards"
        title="Your deck is empty"
        message="Finish a lesson to add its words, or add any word from the dictionary."
        action={{ label: "Open the dictionary", onPress }}
      />
    ) : (
      <StatusMessage
        icon="magnify"
        title="Not in your deck"
        message="Find it in the dictionary, and add it from there."
        action={{ label: "Look it up", onPress }}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title="My deck" subtitle={subtitle} />}
      isScrollable={false}
      contentStyle={styles.content}
    >
      <SearchField label="Search your deck" placeholder="Search your deck" {...fieldProps} />
      {query.data?.length ? (
        <DeckList cards={query.data} footer={listFooter} onEndReached={query.loadNextPage} />
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.status}
        >
          <QueryView query={query} skeletonHeights={[68, 68, 68, 68]}>
            {renderEmptyState}
          </QueryView>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, gap: 4 },
  status: { flexGrow: 1, paddingVertical: GAP },
  footer: { paddingTop: GAP },
});
