import { AppText } from "@/components/ui/AppText";
import { Skeleton } from "@/components/ui/Skeleton";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { AttemptOutcome, Line } from "@/data/generated";
import type { AttemptState } from "@/hooks/useAttempt";

import { AttemptResult } from "./AttemptResult";
import { ExampleRow } from "./ExampleRow";
import { SentenceRow } from "./SentenceRow";
import { TranscriptConfirmation } from "./TranscriptConfirmation";
import { needsConfirmation } from "./verdict";

type Props = {
  state: AttemptState;
  example: Line | undefined;
  /** The answer has not been sent, but is known to be right. */
  isConfirmed: boolean;
  onConfirmText?: (text: string) => void;
};

type Status = Parameters<typeof StatusMessage>[0];

const UNSCORED_OUTCOMES: Partial<Record<AttemptOutcome, Status>> = {
  no_speech: {
    icon: "microphone-question",
    title: "We didn't hear you",
    message: "Hold the button, then speak close to the phone.",
  },
  not_japanese: {
    icon: "translate",
    title: "Try that in Japanese",
    message: "Type kana, kanji or romaji. This one isn’t scored.",
  },
  unrelated: {
    icon: "comment-question-outline",
    title: "That doesn’t quite fit",
    message: "Compare your answer with the example. This one isn’t scored.",
  },
};

function getStatus(state: AttemptState, isConfirmed: boolean): Status | undefined {
  switch (state.status) {
    case "offline":
      return isConfirmed
        ? {
            icon: "check-bold",
            tone: "success",
            title: "That’s it",
            message: "Your score follows once you’re online.",
          }
        : { icon: "cloud-off-outline", title: "Saved for later", message: state.message };
    case "rate_limited":
      return {
        icon: "timer-sand",
        tone: "warning",
        title: state.message,
        message: "Your answer is saved.",
      };
    case "failed":
      return {
        icon: "alert-circle-outline",
        tone: "error",
        title: "We couldn’t check that",
        message: state.message,
      };
    case "unreadable":
      return {
        icon: "waveform",
        tone: "error",
        title: "Try again",
        message: "That recording didn’t come through.",
      };
    case "done":
      return state.attempt.outcome ? UNSCORED_OUTCOMES[state.attempt.outcome] : undefined;
  }
}

export function FeedbackBody({ state, example, isConfirmed, onConfirmText }: Props) {
  const status = getStatus(state, isConfirmed);
  if (status) {
    const isUnrelated = state.status === "done" && state.attempt.outcome === "unrelated";
    const unrelatedAnswer = isUnrelated ? state.attempt.annotatedTranscript : null;
    return (
      <>
        <StatusMessage {...status} />
        {example && <ExampleRow line={example} />}
        {unrelatedAnswer && (
          <SentenceRow
            overline="Your answer"
            text={unrelatedAnswer}
            icon="keyboard-outline"
            tone="neutral"
          />
        )}
      </>
    );
  }
  if (state.status !== "done") {
    return (
      <>
        <AppText role="heading" variant="title">
          Listening closely…
        </AppText>
        <Skeleton heights={[140, 48, 48, 110]} />
      </>
    );
  }
  const { attempt } = state;
  if (needsConfirmation(attempt) && onConfirmText) {
    return <TranscriptConfirmation attempt={attempt} example={example} onConfirm={onConfirmText} />;
  }
  return <AttemptResult attempt={attempt} example={example} />;
}
