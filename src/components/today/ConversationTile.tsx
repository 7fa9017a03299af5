import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { activeSessionsQuery, scenariosQuery } from "@/data/conversations";
import type { ScenarioCatalogue } from "@/data/generated";
import { useHasSubscription } from "@/hooks/useHasSubscription";

import { Tile } from "./Tile";

function getSuggestion(catalogue: ScenarioCatalogue | undefined, hasSubscription: boolean): string {
  const suggestion = hasSubscription
    ? catalogue?.freeChat.topicOfDay
    : catalogue?.scenarios.find(
        ({ requiresSubscription, bestGoalCount, goalLabels }) =>
          !requiresSubscription && bestGoalCount < goalLabels.length,
      );
  return suggestion?.title ?? "Chat or role-play";
}

/** Resumes the latest active conversation, or else suggests one and opens the Talk tab. */
export function ConversationTile() {
  const navigation = useNavigation();
  const hasSubscription = useHasSubscription();
  const catalogue = useQuery(scenariosQuery).data;
  const session = useQuery(activeSessionsQuery).data?.items.find(
    ({ requiresSubscription }) => hasSubscription || !requiresSubscription,
  );
  return (
    <Tile
      icon="forum"
      title="Conversation"
      detail={session ? `Carry on: ${session.title}` : getSuggestion(catalogue, hasSubscription)}
      onPress={() =>
        session
          ? navigation.navigate("Conversation", { sessionId: session.id })
          : navigation.navigate("Tabs", { screen: "Talk" })
      }
    />
  );
}
