import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { StyleSheet } from "react-native";

import { SCRIPTED_PARTNER_NOTE } from "@/components/conversation/labels";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { TabHeader } from "@/components/ui/TabHeader";
import { activeSessionsQuery, FREE_CHAT_SLUG, scenariosQuery } from "@/data/conversations";
import { combineQueries } from "@/data/queryState";
import { ColourScope } from "@/theme/ColourScope";

import { FreeChatHero } from "./FreeChatHero";
import { ScenarioList } from "./ScenarioList";
import { SessionRow } from "./SessionRow";

/** An older role-play is resumed from its scenario's sheet. */
const RESUME_ROW_COUNT = 2;

export function TalkScreen() {
  const navigation = useNavigation();
  const catalogue = useQuery(scenariosQuery);
  const sessions = useQuery(activeSessionsQuery);
  const data = catalogue.data &&
    sessions.data && { ...catalogue.data, activeSessions: sessions.data.items };
  const historyButton = (
    <Button
      label="Summaries"
      icon="history"
      variant="text"
      isCompact
      style={styles.history}
      onPress={() => navigation.navigate("ConversationHistory")}
    />
  );

  return (
    <Screen header={<TabHeader title="Talk" actions={historyButton} />}>
      <QueryView
        query={combineQueries([catalogue, sessions], data)}
        skeletonHeights={[184, 44, 280]}
        offlineMessage="Conversations need a connection. They will load as soon as you’re back."
      >
        {({ freeChat, scenarios, isScripted, activeSessions }) => (
          <>
            <ColourScope isFullColour>
              <FreeChatHero
                freeChat={freeChat}
                hasActiveChat={activeSessions.some(({ scenario }) => scenario === FREE_CHAT_SLUG)}
              />
            </ColourScope>
            {activeSessions.length > 0 && (
              <Section title="Carry on">
                <ListGroup>
                  {activeSessions
                    .filter(
                      ({ scenario }, index) =>
                        index < RESUME_ROW_COUNT || scenario === FREE_CHAT_SLUG,
                    )
                    .map((session) => (
                      <SessionRow key={session.id} session={session} />
                    ))}
                </ListGroup>
              </Section>
            )}
            <ScenarioList scenarios={scenarios} activeSessions={activeSessions} />
            {isScripted && (
              <AppText variant="footnote" tone="secondary" isCentred>
                {SCRIPTED_PARTNER_NOTE}
              </AppText>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  history: { flexShrink: 1, marginRight: -14 },
});
