import { useNavigation } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";

import { Button } from "@/components/ui/Button";
import { CardList } from "@/components/ui/CardList";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { endedSessionsQuery } from "@/data/conversations";

import { SessionRow } from "./SessionRow";

export function HistoryScreen() {
  const navigation = useNavigation();
  const query = useInfiniteQuery(endedSessionsQuery);
  const loadNextPage = () => void query.fetchNextPage({ cancelRefetch: false });
  return (
    <Screen header={<StackHeader title="Past summaries" />} isScrollable={false}>
      <CardList
        items={query.data?.pages.flatMap(({ items }) => items) ?? []}
        renderRow={(session) => <SessionRow session={session} />}
        onEndReached={query.hasNextPage && !query.isError ? loadNextPage : undefined}
        ListEmptyComponent={
          <QueryView query={query} skeletonHeights={[68, 68, 68]}>
            {() => (
              <StatusMessage
                icon="forum-outline"
                title="No summaries yet"
                message="Finish a conversation, and its corrections and phrases will be kept here."
                action={{ label: "Choose a conversation", onPress: () => navigation.goBack() }}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={
          query.isFetchNextPageError ? (
            <Button label="Retry loading older ones" variant="text" onPress={loadNextPage} />
          ) : undefined
        }
      />
    </Screen>
  );
}
