import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { ISSUE_STYLES } from "@/components/feedback/IssueCard";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IssueBadge } from "@/components/weak-spot/IssueBadge";
import type { IssueGroup } from "@/data/generated";
import { formatCount } from "@/utils/text";

type Props = { groups: IssueGroup[]; periodDays: number };

export function FrequentIssues({ groups, periodDays }: Props) {
  const navigation = useNavigation();
  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          What to work on
        </AppText>
        <AppText variant="caption" tone="secondary">
          {groups.length > 0
            ? `From your last ${periodDays} days`
            : `Nothing slipped in the last ${periodDays} days. If something does, you can practise it here.`}
        </AppText>
      </View>
      {groups.map(({ type, count, issues }) => (
        <View key={type} style={styles.group}>
          <AppText role="heading" variant="overline" tone="secondary">
            {`${ISSUE_STYLES[type].label} · ${count}`}
          </AppText>
          {issues.map((issue) => (
            <View key={issue.issueCode} style={styles.row}>
              <IssueBadge issueCode={issue.issueCode} size={36} />
              <View style={styles.text}>
                <AppText>{issue.title}</AppText>
                <AppText variant="footnote" tone="secondary">
                  {formatCount(issue.count, "time")}
                </AppText>
              </View>
              <Button
                label="Practise"
                accessibilityLabel={`Practise: ${issue.title}`}
                variant="tonal"
                isCompact
                onPress={() => navigation.navigate("WeakSpot", { issueCode: issue.issueCode })}
              />
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8, paddingTop: 4 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 10 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
