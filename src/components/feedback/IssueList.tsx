import { useState } from "react";

import { Button } from "@/components/ui/Button";
import type { AttemptResponse, Issue } from "@/data/generated";
import { playClips, type Clip } from "@/stores/playback";

import { BeatComparison } from "./BeatComparison";
import { listBeats } from "./beats";
import { IssueCard } from "./IssueCard";

type Props = { attempt: AttemptResponse };

const INITIAL_ISSUE_COUNT = 3;
const LENGTH_ISSUE_CODES = ["geminate", "long_vowel"];
/** Phone boundaries are estimates, so a little more is played on each side. */
const PLAYBACK_PADDING_SECONDS = 0.08;

function getSpokenClip({ startSeconds, endSeconds }: Issue, audioKey: string | null): Clip | null {
  if (audioKey === null || startSeconds === null || endSeconds === null) return null;
  return {
    audioKey,
    speed: "normal",
    startSeconds: Math.max(0, startSeconds - PLAYBACK_PADDING_SECONDS),
    endSeconds: endSeconds + PLAYBACK_PADDING_SECONDS,
  };
}

export function IssueList({ attempt }: Props) {
  const { issues, audioKey, target, annotatedTranscript, correction } = attempt;
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleIssues = isExpanded ? issues : issues.slice(0, INITIAL_ISSUE_COUNT);
  const hiddenCount = issues.length - visibleIssues.length;
  return (
    <>
      {visibleIssues.map((issue, index) => {
        const clip = getSpokenClip(issue, audioKey);
        return (
          <IssueCard
            key={index}
            issue={issue}
            sources={[target, correction, annotatedTranscript]}
            onPlay={clip ? () => playClips([clip]) : undefined}
          >
            {clip && target && LENGTH_ISSUE_CODES.includes(issue.issueCode) && (
              <BeatComparison
                issue={issue}
                morae={listBeats(attempt)}
                spokenClip={clip}
                exampleAudioKey={target.audioKey}
              />
            )}
          </IssueCard>
        );
      })}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
