import { useEffect, useState } from "react";

import { PlayerHeader } from "@/components/speaking/PlayerHeader";
import { SpeakView } from "@/components/speaking/SpeakView";
import { prefetchAudio } from "@/data/audio";
import type { LessonResponse, QuizAnswerRequest } from "@/data/generated";
import { progressOperation } from "@/data/operations/learner";
import { usePracticeTimer } from "@/hooks/usePracticeTimer";
import { queueWrite } from "@/stores/outbox/outbox";
import { stopPlayback } from "@/stores/playback";

import { GrammarStepView } from "./GrammarStepView";
import { LessonSummary } from "./LessonSummary";
import { ListenStepView } from "./ListenStepView";
import { QuizStepView } from "./QuizStepView";
import { VocabStepView } from "./VocabStepView";

type Props = { lesson: LessonResponse; initialStepIndex: number; isRedo: boolean };

function listAudioKeys(step: LessonResponse["steps"][number]): string[] {
  switch (step.type) {
    case "listen":
      return step.lines.map(({ audioKey }) => audioKey);
    case "grammar":
      return step.examples.map(({ audioKey }) => audioKey);
    case "speak":
      return step.prompt ? [step.prompt.audioKey, step.audioKey] : [step.audioKey];
    case "quiz":
      return [step.audioKey];
    case "vocab":
      return [];
  }
}

export function LessonPlayer(props: Props) {
  // The run keeps the lesson as it was when it opened, even if a refetch brings an edited one.
  const [{ lesson, initialStepIndex, isRedo }] = useState(props);
  const [stepIndex, setStepIndex] = useState(initialStepIndex);
  const recordStep = usePracticeTimer("step", lesson.id);
  const { steps } = lesson;
  const step = steps[stepIndex];

  useEffect(() => {
    const upcomingKeys = steps.slice(stepIndex).flatMap(listAudioKeys);
    prefetchAudio([...upcomingKeys, ...lesson.vocabulary.map(({ line }) => line.audioKey)]);
    return stopPlayback;
  }, [lesson, steps, stepIndex]);

  function saveProgress(resumeIndex: number, quizAnswers: QuizAnswerRequest[] = []) {
    void queueWrite(progressOperation, {
      lessonId: lesson.id,
      state: resumeIndex === steps.length ? "completed" : "in_progress",
      stepIndex: resumeIndex,
      quizAnswers,
      updatedAt: new Date().toISOString(),
    });
  }

  function completeStep() {
    recordStep();
    saveProgress(stepIndex + 1);
    setStepIndex(stepIndex + 1);
  }

  if (!step) return <LessonSummary lesson={lesson} isRedo={isRedo} />;
  const header = <PlayerHeader stepIndex={stepIndex} stepCount={steps.length} />;
  const viewProps = { header, onContinue: completeStep };
  switch (step.type) {
    case "listen":
      return <ListenStepView key={step.id} step={step} {...viewProps} />;
    case "grammar":
      return <GrammarStepView key={step.id} step={step} {...viewProps} />;
    case "vocab":
      return <VocabStepView key={step.id} step={step} lesson={lesson} {...viewProps} />;
    case "quiz":
      return (
        <QuizStepView
          key={step.id}
          step={step}
          onAnswer={(choiceIndex) =>
            saveProgress(stepIndex, [
              { stepId: step.id, choiceIndex, answeredAt: new Date().toISOString() },
            ])
          }
          {...viewProps}
        />
      );
    case "speak":
      return (
        <SpeakView
          key={step.id}
          task={{
            example: step.answers[0]!,
            otherAnswers: step.answers.slice(1),
            cue: step.mode === "respond" ? step.text : undefined,
            question: step.prompt,
            tip: step.tip,
            registerLabel: lesson.register,
          }}
          prompt={{ lessonId: lesson.id, stepId: step.id }}
          {...viewProps}
        />
      );
  }
}
