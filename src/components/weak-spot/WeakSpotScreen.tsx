import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { JapaneseText } from "@/components/ui/JapaneseText";
import { ListGroup } from "@/components/ui/ListGroup";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { RoundLine } from "@/data/generated";
import { createRoundQuery } from "@/data/insights";
import { useHasSubscription } from "@/hooks/useHasSubscription";
import { formatCount } from "@/utils/text";

import { IssueBadge } from "./IssueBadge";

type Props = StaticScreenProps<{ issueCode?: string }>;

function LineSection({ title, lines }: { title: string; lines: RoundLine[] }) {
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {lines.map((line) => (
          <View key={line.text} style={styles.line}>
            <JapaneseText text={line} />
            {line.meaning !== null && (
              <AppText variant="caption" tone="secondary">
                {line.meaning}
              </AppText>
            )}
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}

/** Introduces a round on one issue, or the daily round, then hands it to SpeakingRound. */
export function WeakSpotScreen({ route }: Props) {
  const { issueCode } = route.params;
  const navigation = useNavigation();
  const query = useQuery(createRoundQuery(issueCode, useHasSubscription()));
  const lines = query.data?.lines ?? [];
  const footer = lines.length > 0 && (
    <Button
      label={`Say ${formatCount(lines.length, "sentence")}`}
      icon="microphone"
      onPress={() => navigation.dispatch(StackActions.replace("SpeakingRound", { lines }))}
    />
  );

  return (
    <Screen header={<StackHeader exit="close" />} footer={footer || undefined}>
      <QueryView
        query={query}
        skeletonHeights={[150, 160, 160]}
        offlineMessage="Your round will be ready as soon as you’re connected."
      >
        {({ title, tip }) =>
          lines.length === 0 ? (
            <StatusMessage
              icon="check-bold"
              tone="success"
              title="Nothing to practise here"
              message="We have no sentences for this one. Your daily round has plenty more."
              action={{
                label: "Open the daily round",
                onPress: () => navigation.dispatch(StackActions.replace("WeakSpot", {})),
              }}
            />
          ) : (
            <>
              <View style={styles.hero}>
                <IssueBadge issueCode={issueCode} size={72} />
                <AppText role="heading" variant="title" isCentred>
                  {title}
                </AppText>
                <AppText tone="secondary" isCentred>
                  {tip ?? "Saying it right out loud is what makes it stick."}
                </AppText>
              </View>
              <LineSection title="Try these again" lines={lines.filter((line) => line.wasMissed)} />
              <LineSection
                title="From the course"
                lines={lines.filter((line) => !line.wasMissed)}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: 8 },
  line: { gap: 2, paddingHorizontal: 16, paddingVertical: 12 },
});
