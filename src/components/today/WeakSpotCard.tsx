import { useNavigation } from "@react-navigation/native";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { IssueBadge } from "@/components/weak-spot/IssueBadge";
import { useInsights } from "@/hooks/useInsights";

/** Appears once a mistake has been repeated. */
export function WeakSpotCard() {
  const navigation = useNavigation();
  const { data: insights } = useInsights();
  if (!insights?.weakSpot) return null;
  const { issueCode, title, count, weekCount } = insights.weakSpot;
  return (
    <ListGroup>
      <ListRow
        leading={<IssueBadge issueCode={issueCode} />}
        title={`Work on ${title.charAt(0).toLowerCase()}${title.slice(1)}`}
        description={
          weekCount > 1
            ? `It slipped ${weekCount} times this week`
            : `It slipped ${count} times in ${insights.issuePeriodDays} days`
        }
        onPress={() => navigation.navigate("WeakSpot", { issueCode })}
      />
    </ListGroup>
  );
}
