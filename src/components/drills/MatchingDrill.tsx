import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { useAutoplay } from "@/hooks/useAutoplay";
import { shuffleItems } from "@/utils/shuffle";

import { DrillFrame } from "./DrillFrame";
import { scoreItems, type DrillItem, type DrillProps } from "./drillItems";
import { DRILL_MODES } from "./drillModes";
import { MatchingBoard } from "./MatchingBoard";
import { buildMatchingRounds } from "./matchingRounds";
import { useDrillTimer } from "./useDrillTimer";

const MAXIMUM_ROUNDS = 4;

export function MatchingDrill({ source, onFinish }: DrillProps) {
  const [rounds] = useState(() =>
    buildMatchingRounds(shuffleItems(source.items)).slice(0, MAXIMUM_ROUNDS),
  );
  const [roundIndex, setRoundIndex] = useState(0);
  const [missedIds, setMissedIds] = useState<string[]>([]);
  const [matchedAudioKey, setMatchedAudioKey] = useState<string | null>(null);
  const noteAnswer = useDrillTimer(source);
  useAutoplay(matchedAudioKey === null ? [] : [matchedAudioKey]);

  function recordAttempt(item: DrillItem, isCorrect: boolean) {
    noteAnswer();
    if (isCorrect) setMatchedAudioKey(item.line.audioKey);
    else setMissedIds([...missedIds, item.id]);
  }

  function advanceRound() {
    if (roundIndex + 1 < rounds.length) setRoundIndex(roundIndex + 1);
    else onFinish(scoreItems([...new Set(rounds.flat())], missedIds));
  }

  return (
    <DrillFrame title={DRILL_MODES.matching.title} index={roundIndex} count={rounds.length}>
      <AppText tone="secondary" isCentred>
        Tap a word, then its meaning.
      </AppText>
      <MatchingBoard
        key={roundIndex}
        items={rounds[roundIndex]!}
        onAttempt={recordAttempt}
        onComplete={advanceRound}
      />
    </DrillFrame>
  );
}
