import type { AnnotatedText, AttemptResponse, Issue, TextWord } from "@/data/generated";
import { countCodePoints, formatCount } from "@/utils/text";

const GOOD_SCORE = 75;
const FAIR_SCORE = 50;
/** Slips before an issue shift its position in the transcript by a few characters. */
const OFFSET_TOLERANCE = 3;

export function getScoreTone(score: number) {
  if (score >= GOOD_SCORE) return "success";
  return score >= FAIR_SCORE ? "warning" : "error";
}

/** A spoken answer that matched none of the accepted ones has no score until its text is confirmed. */
export function needsConfirmation({ outcome, score }: AttemptResponse): boolean {
  return outcome === "unmatched" && score === null;
}

function hasOnlyPitchHints(issues: Issue[]): boolean {
  return issues.length > 0 && issues.every(({ issueCode }) => issueCode === "pitch_accent");
}

export function getHeadline({ score, issues, outcome }: AttemptResponse): string {
  if (outcome === "unmatched" || score === null) return "That sounded different";
  if (score >= GOOD_SCORE && hasOnlyPitchHints(issues)) return "Well said";
  if (score >= GOOD_SCORE) return issues.length === 0 ? "Spot on" : "Nearly there";
  return score >= FAIR_SCORE ? "Getting there" : "Let’s try that again";
}

function describeIssues({ score, issues, outcome }: AttemptResponse): string {
  if (outcome === "unmatched") return "Listen to the example, then try again.";
  if (hasOnlyPitchHints(issues)) return "No slips, just a hint on pitch.";
  if (issues.length === 1)
    return issues[0]!.type === "pronunciation" ? "One sound to fix." : "One thing to fix.";
  if (issues.length > 1) return `${formatCount(issues.length, "thing")} to work on.`;
  if (outcome === "typed") return "No grammar slips found.";
  return (score ?? 0) >= GOOD_SCORE ? "Nothing to fix." : "Some of it was hard to hear.";
}

export function getSummary(attempt: AttemptResponse): string {
  const gain = attempt.previousScore === null ? 0 : (attempt.score ?? 0) - attempt.previousScore;
  return gain > 0
    ? `${describeIssues(attempt)} Up ${gain} from last try.`
    : describeIssues(attempt);
}

/** The words of the transcript that overlap an issue's span. */
export function findMistakenWords(transcript: AnnotatedText, issues: Issue[]): TextWord[] {
  const ranges = issues
    .filter(({ span, type }) => span !== "" && type !== "fluency")
    .flatMap(({ span, startOffset }) => {
      const index = transcript.text.indexOf(span, Math.max(0, startOffset - OFFSET_TOLERANCE));
      const start = countCodePoints(transcript.text.slice(0, index));
      return index === -1 ? [] : [{ start, end: start + countCodePoints(span) }];
    });
  let wordEnd = 0;
  return transcript.phrases
    .flatMap(({ words }) => words)
    .filter(({ segments }) => {
      const wordStart = wordEnd;
      wordEnd += countCodePoints(segments.map(({ text }) => text).join(""));
      return ranges.some(({ start, end }) => start < wordEnd && wordStart < end);
    });
}
