import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";

import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

import type { DrillResult } from "./drillItems";
import { DRILL_MODES, type DrillMode } from "./drillModes";
import { DrillSummary } from "./DrillSummary";
import { FillInDrill } from "./FillInDrill";
import { FlashcardDrill } from "./FlashcardDrill";
import { MatchingDrill } from "./MatchingDrill";
import { NothingDueMessage } from "./NothingDueMessage";
import { ReadingDrill } from "./ReadingDrill";
import { useDrillSource } from "./useDrillSource";

type Props = StaticScreenProps<{ mode: DrillMode; lessonId?: string }>;

const DRILLS = {
  flashcards: FlashcardDrill,
  matching: MatchingDrill,
  reading: ReadingDrill,
  fillIn: FillInDrill,
};

export function DrillScreen({ route }: Props) {
  const { mode, lessonId } = route.params;
  const query = useDrillSource(lessonId);
  const [result, setResult] = useState<DrillResult | null>(null);
  // A drill keeps the items that it started with, even when grading empties the due list.
  const [hasStarted, setHasStarted] = useState(false);
  const { title, isAvailable } = DRILL_MODES[mode];
  const Drill = DRILLS[mode];
  if (!hasStarted && query.data && isAvailable(query.data.items)) setHasStarted(true);

  function restartDrill() {
    setResult(null);
    setHasStarted(false);
  }

  if (result) {
    const isReview = mode === "flashcards" && lessonId === undefined;
    return (
      <DrillSummary mode={mode} result={result} isReview={isReview} onRestart={restartDrill} />
    );
  }
  if (hasStarted && query.data) return <Drill source={query.data} onFinish={setResult} />;
  return (
    <Screen header={<StackHeader title={title} exit="close" />}>
      <QueryView query={query} skeletonHeights={[8, 360, 52]}>
        {() => <NothingDueMessage />}
      </QueryView>
    </Screen>
  );
}
