import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { createSummaryQuery } from "@/data/conversations";
import type { SessionResponse } from "@/data/generated";
import { ColourScope } from "@/theme/ColourScope";

import { SummaryDetails } from "./SummaryDetails";
import { SummaryHero } from "./SummaryHero";

type Props = { session: SessionResponse; onShowChat: () => void };

export function Summary({ session, onShowChat }: Props) {
  const navigation = useNavigation();
  const query = useQuery(createSummaryQuery(session.id));
  const chatButton = (
    <IconButton icon="forum-outline" label="Read the conversation" onPress={onShowChat} />
  );
  return (
    <ColourScope unitColour={session.colour}>
      <Screen
        header={<StackHeader title="Summary" action={chatButton} />}
        footer={<Button label="Done" onPress={() => navigation.goBack()} />}
      >
        <ColourScope isFullColour>
          <SummaryHero session={session} />
        </ColourScope>
        <QueryView query={query} skeletonHeights={[72, 160, 160]}>
          {(summary) => <SummaryDetails session={session} summary={summary} />}
        </QueryView>
      </Screen>
    </ColourScope>
  );
}
