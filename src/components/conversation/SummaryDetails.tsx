import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { StatTiles } from "@/components/ui/StatTiles";
import type { Line, SessionResponse, SummaryResponse } from "@/data/generated";
import { useHasSubscription } from "@/hooks/useHasSubscription";
import { useAppTheme } from "@/theme/theme";
import { GAP } from "@/theme/tokens";

import { IssueNote } from "./IssueNote";
import { SummaryLine } from "./SummaryLine";

type Props = { session: SessionResponse; summary: SummaryResponse };

export function SummaryDetails({ session, summary }: Props) {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const isLocked = !useHasSubscription() && session.requiresSubscription;
  const { replyCount, spokenCount, cleanCount, corrections, phrases } = summary;
  const statistics = [
    { value: replyCount, caption: replyCount === 1 ? "reply" : "replies" },
    { value: spokenCount, caption: "spoken" },
    { value: cleanCount, caption: "slip-free" },
  ];

  // No sessionId is passed: it marks a spoken turn. The server finds the correction by its text.
  function practiseLine(line: Line) {
    if (isLocked) navigation.navigate("Paywall", {});
    else navigation.navigate("SpeakingRound", { lines: [line], unitColour: session.colour });
  }

  return (
    <>
      <StatTiles statistics={statistics} />
      <AppText role="heading" variant="overline" tone="secondary" style={styles.heading}>
        Corrections
      </AppText>
      {corrections.length === 0 && (
        <ListGroup>
          <ListRow
            leading={<IconBadge name="check-bold" tone="success" />}
            title="Nothing to correct"
            description="We found no slips in grammar or politeness."
          />
        </ListGroup>
      )}
      {corrections.map(({ line, issues }) => (
        <Card key={line.text}>
          <View style={[styles.issues, { backgroundColor: colors.warningContainer }]}>
            {issues.map((issue, index) => (
              <IssueNote key={index} issue={issue} sentence={line} />
            ))}
          </View>
          <SummaryLine line={line} />
          <Button
            label="Practise aloud"
            accessibilityLabel={`Practise aloud: ${line.text}`}
            icon={isLocked ? "lock-outline" : "microphone"}
            variant="tonal"
            isCompact
            onPress={() => practiseLine(line)}
          />
        </Card>
      ))}
      {phrases.length > 0 && (
        <>
          <AppText role="heading" variant="overline" tone="secondary" style={styles.heading}>
            Phrases to save
          </AppText>
          <ListGroup>
            {phrases.map((line) => (
              <View key={line.text} style={styles.phrase}>
                <SummaryLine line={line} />
              </View>
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 6, marginBottom: -4 },
  issues: { gap: 8, padding: GAP, borderRadius: 8 },
  phrase: { paddingHorizontal: 16, paddingVertical: GAP },
});
