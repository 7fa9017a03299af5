import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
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
    { count: replyCount, label: replyCount === 1 ? "reply" : "replies" },
    { count: spokenCount, label: "spoken" },
    { count: cleanCount, label: "slip-free" },
  ];

  // No sessionId is passed: it marks a spoken turn. The server finds the correction by its text.
  function practiseLine(line: Line) {
    if (isLocked) navigation.navigate("Paywall", {});
    else navigation.navigate("SpeakingRound", { lines: [line], unitColour: session.colour });
  }

  return (
    <>
      <View style={styles.statistics}>
        {statistics.map(({ count, label }) => (
          <Card key={label} style={styles.statistic}>
            <AppText variant="title">{count}</AppText>
            <AppText variant="caption" tone="secondary">
              {label}
            </AppText>
          </Card>
        ))}
      </View>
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
  statistics: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  statistic: { flexGrow: 1, flexBasis: 80, gap: 0, padding: GAP },
  heading: { marginTop: 6, marginBottom: -4 },
  issues: { gap: 8, padding: GAP, borderRadius: 8 },
  phrase: { paddingHorizontal: 16, paddingVertical: GAP },
});
