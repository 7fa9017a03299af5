import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { createSessionQuery } from "@/data/conversations";
import type { SessionResponse } from "@/data/generated";
import { discardDraft } from "@/stores/conversationDrafts";

import { Chat } from "./Chat";
import { Summary } from "./Summary";

type Props = StaticScreenProps<{ sessionId: string }>;

export function ConversationScreen({ route }: Props) {
  const query = useQuery(createSessionQuery(route.params.sessionId));
  if (query.data) return <Conversation key={query.data.id} session={query.data} />;
  return (
    <Screen header={<StackHeader title="Conversation" />}>
      <QueryView
        query={query}
        skeletonHeights={[96, 52, 96]}
        offlineMessage="Conversations need a connection. Any reply you started is saved."
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}

/** At the turn cap the summary appears by itself. After a goodbye, the learner reads that first. */
function Conversation({ session }: { session: SessionResponse }) {
  const [chosenView, setChosenView] = useState<"chat" | "summary" | null>(
    session.state === "ended" ? "summary" : null,
  );
  const view = chosenView ?? (session.turnCount >= session.maxTurnCount ? "summary" : "chat");

  useEffect(() => {
    if (view === "summary") discardDraft(session.id);
  }, [view, session.id]);

  if (view === "summary") {
    return <Summary session={session} onShowChat={() => setChosenView("chat")} />;
  }
  return (
    <Chat
      session={session}
      isRereading={chosenView === "chat"}
      onShowSummary={() => setChosenView("summary")}
    />
  );
}
