import { useState } from "react";

import { TypedAnswerForm } from "@/components/speaking/TypedAnswerForm";
import { AppText } from "@/components/ui/AppText";
import type { AttemptResponse, Line } from "@/data/generated";
import { usePreferencesStore } from "@/stores/preferences";

import { ExampleRow } from "./ExampleRow";
import { SentenceRow } from "./SentenceRow";

type Props = {
  attempt: AttemptResponse;
  example: Line | undefined;
  onConfirm: (text: string) => void;
};

/** A recognised transcript can contain mistakes that the learner did not make, so they confirm it. */
export function TranscriptConfirmation({ attempt, example, onConfirm }: Props) {
  const isRomajiShown = usePreferencesStore((state) => state.isRomajiShown);
  const [initialDraft] = useState(
    (isRomajiShown && attempt.annotatedTranscript?.romaji) || attempt.transcript,
  );
  const [draft, setDraft] = useState(initialDraft);
  // Unedited romaji would lose the transcript's kanji, which the grammar check relies on.
  const confirmText = (text: string) =>
    onConfirm(draft === initialDraft ? attempt.transcript : text);
  return (
    <>
      <AppText role="heading" variant="title">
        Is this what you said?
      </AppText>
      <AppText tone="secondary">
        It isn’t one of the answers we know, but it may be right. Fix anything we misheard, then
        check it.
      </AppText>
      {attempt.annotatedTranscript && attempt.audioKey !== null && (
        <SentenceRow
          overline="We heard"
          text={attempt.annotatedTranscript}
          tone="neutral"
          audioKey={attempt.audioKey}
          playLabel="Play your recording"
        />
      )}
      <TypedAnswerForm value={draft} onChange={setDraft} onSubmit={confirmText} />
      {example && <ExampleRow line={example} />}
    </>
  );
}
