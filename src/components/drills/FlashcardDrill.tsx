import { useEffect, useState } from "react";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { prefetchAudio } from "@/data/audio";
import type { Grade } from "@/data/generated";
import { signalAnswer } from "@/services/haptics";
import { gradeCard } from "@/stores/deck";
import { discardWrite, releaseHeldWrites } from "@/stores/outbox/outbox";

import { DrillFrame } from "./DrillFrame";
import { scoreItems, type DrillItem, type DrillProps } from "./drillItems";
import { DRILL_MODES } from "./drillModes";
import { FlashcardBack, FlashcardFront } from "./Flashcard";
import { GradeButtons } from "./GradeButtons";
import { useDrillTimer } from "./useDrillTimer";

/** About three minutes of cards. */
const ROUND_SIZE = 20;

type Answer = { item: DrillItem; grade: Grade; outboxItemId: string | null };

export function FlashcardDrill({ source, onFinish }: DrillProps) {
  const [items] = useState(() => source.items.slice(0, ROUND_SIZE));
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [isRevealed, setIsRevealed] = useState(false);
  const [canUndo, setCanUndo] = useState(false);
  const noteAnswer = useDrillTimer(source);
  const queue = buildQueue(items, answers);
  const item = queue[answers.length]!;

  useEffect(() => prefetchAudio(items.map(({ line }) => line.audioKey)), [items]);
  useEffect(() => () => void releaseHeldWrites(), []);

  function submitGrade(grade: Grade) {
    const outboxItemId = item.nextIntervals ? gradeCard(item.id, grade) : null;
    const nextAnswers = [...answers, { item, grade, outboxItemId }];
    signalAnswer(grade !== "again");
    noteAnswer();
    if (nextAnswers.length === buildQueue(items, nextAnswers).length) {
      const missedIds = listMissedItems(nextAnswers).map(({ id }) => id);
      return onFinish(scoreItems(items, missedIds));
    }
    setAnswers(nextAnswers);
    setIsRevealed(false);
    setCanUndo(true);
  }

  function undoGrade() {
    const outboxItemId = answers.at(-1)?.outboxItemId;
    if (outboxItemId) void discardWrite(outboxItemId);
    setAnswers(answers.slice(0, -1));
    setIsRevealed(true);
    setCanUndo(false);
  }

  const revealAnswer = () => setIsRevealed(true);
  return (
    <DrillFrame
      title={DRILL_MODES.flashcards.title}
      index={answers.length}
      count={queue.length}
      action={
        <IconButton
          icon="undo"
          label="Undo"
          tone="primary"
          isDisabled={!canUndo}
          onPress={undoGrade}
        />
      }
      footer={
        isRevealed ? (
          <GradeButtons nextIntervals={item.nextIntervals} onGrade={submitGrade} />
        ) : (
          <Button label="Show answer" onPress={revealAnswer} />
        )
      }
    >
      {isRevealed ? (
        <FlashcardBack key={answers.length} item={item} kanji={source.kanji} />
      ) : (
        <FlashcardFront item={item} onReveal={revealAnswer} />
      )}
    </DrillFrame>
  );
}

function listMissedItems(answers: readonly Answer[]): DrillItem[] {
  return answers.filter(({ grade }) => grade === "again").map(({ item }) => item);
}

/** A lesson's missed word comes back at the end. A missed card comes back when it is due. */
function buildQueue(items: readonly DrillItem[], answers: readonly Answer[]): DrillItem[] {
  return [...items, ...listMissedItems(answers).filter(({ nextIntervals }) => !nextIntervals)];
}
