import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { DrillFrame } from "@/components/drills/DrillFrame";
import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { prefetchAudio } from "@/data/audio";
import type { ListeningDrill, ListeningQuestion } from "@/data/generated";
import { createListeningRoundQuery } from "@/data/listening";
import { useHasSubscription } from "@/hooks/useHasSubscription";
import { usePracticeTimer } from "@/hooks/usePracticeTimer";
import { ColourScope } from "@/theme/ColourScope";

import { LISTENING_DRILLS } from "./listeningDrills";
import { QuestionView } from "./QuestionView";
import { RoundSummary } from "./RoundSummary";

type Props = { drill: ListeningDrill };

export function ListeningRound({ drill }: Props) {
  const navigation = useNavigation();
  const [roundIndex, setRoundIndex] = useState(0);
  const hasSubscription = useHasSubscription();
  const query = useQuery({
    ...createListeningRoundQuery(drill, roundIndex),
    enabled: hasSubscription,
  });
  const { title, colour } = LISTENING_DRILLS[drill];
  return (
    <ColourScope unitColour={colour}>
      {query.data ? (
        <RoundPlayer
          key={roundIndex}
          drill={drill}
          questions={query.data.questions}
          onRestart={() => setRoundIndex(roundIndex + 1)}
        />
      ) : (
        <Screen header={<StackHeader title={title} exit="close" />}>
          {hasSubscription ? (
            <QueryView query={query} skeletonHeights={[8, 280, 150]}>
              {() => null}
            </QueryView>
          ) : (
            <StatusMessage
              icon="lock-outline"
              title="Part of the full course"
              message="Subscribe to train your ear with all eight listening drills."
              action={{ label: "See plans", onPress: () => navigation.navigate("Paywall", {}) }}
            />
          )}
        </Screen>
      )}
    </ColourScope>
  );
}

type PlayerProps = Props & { questions: ListeningQuestion[]; onRestart: () => void };

function RoundPlayer({ drill, questions, onRestart }: PlayerProps) {
  const [questionIndex, setQuestionIndex] = useState(0);
  const [selectedIndices, setSelectedIndices] = useState<number[]>([]);
  const recordTime = usePracticeTimer("listening");
  const { title } = LISTENING_DRILLS[drill];
  const question = questions[questionIndex];
  const selectedIndex = selectedIndices[questionIndex];

  // The whole round, so that it can be finished if the connection drops.
  useEffect(() => {
    const lines = questions.flatMap(({ prompt, options }) => [
      prompt,
      ...options.map(({ line }) => line),
    ]);
    prefetchAudio(lines.map(({ audioKey }) => audioKey));
    return () => prefetchAudio([]);
  }, [questions]);

  if (!question)
    return (
      <RoundSummary
        title={title}
        questions={questions}
        selectedIndices={selectedIndices}
        onRestart={onRestart}
      />
    );

  function selectOption(index: number) {
    recordTime();
    setSelectedIndices([...selectedIndices, index]);
  }

  const footer = (
    <Button
      label="Continue"
      isDisabled={selectedIndex === undefined}
      onPress={() => setQuestionIndex(questionIndex + 1)}
    />
  );
  return (
    <DrillFrame
      key={questionIndex}
      title={title}
      index={questionIndex}
      count={questions.length}
      footer={footer}
    >
      <QuestionView
        drill={drill}
        question={question}
        selectedIndex={selectedIndex}
        onSelect={selectOption}
      />
    </DrillFrame>
  );
}
