import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { RoundScore } from "@/components/ui/RoundScore";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";
import { useDueCards } from "@/hooks/useDueCards";
import { formatCount } from "@/utils/text";

import type { DrillResult } from "./drillItems";
import { DRILL_MODES, type DrillMode } from "./drillModes";
import { WordRow } from "./WordRow";

type Props = {
  mode: DrillMode;
  result: DrillResult;
  /** Whether the drill graded due cards. */
  isReview: boolean;
  onRestart: () => void;
};

export function DrillSummary({ mode, result, isReview, onRestart }: Props) {
  const navigation = useNavigation();
  const due = useDueCards().data;
  const { correctCount, totalCount, missedItems } = result;
  const hasMoreCards = isReview && Boolean(due?.dueCards.length);
  const outlook = due?.dueCount
    ? `${formatCount(due.dueCount, "word")} still due.`
    : due?.nextReviewDescription;

  const footer = (
    <>
      {hasMoreCards && <Button label="Keep going" onPress={onRestart} />}
      {!isReview && <Button label="Practise again" variant="tonal" onPress={onRestart} />}
      <Button
        label="Done"
        variant={hasMoreCards ? "tonal" : "filled"}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={DRILL_MODES[mode].title} exit="close" />} footer={footer}>
      <RoundScore
        correctCount={correctCount}
        totalCount={totalCount}
        outcome={isReview ? "remembered" : "right first time"}
        detail={isReview ? outlook : undefined}
      />
      {missedItems.length > 0 && (
        <Section title="Worth another look">
          <ListGroup>
            {missedItems.map((item) => (
              <WordRow key={item.id} item={item} />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
