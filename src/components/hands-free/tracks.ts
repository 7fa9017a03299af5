import type { LessonResponse, Line } from "@/data/generated";
import type { PlaylistStatus } from "@/services/playlist";

/** Each line is four consecutive tracks: its clip, a silence, its clip again, a short silence. */
export const TRACKS_PER_LINE = 4;
export const GAP_SECONDS = 1.5;

const REACTION_SECONDS = 1.5;
/** Synthesised speech takes 0.14 s a kana; a learner gets half as long again. */
const SECONDS_PER_KANA = 0.21;
/** A track that changes with more than this left was skipped: twice the status interval. */
const SKIP_TOLERANCE_SECONDS = 0.5;

/** The dialogue, the pattern's examples and the model answers, each sentence once. */
export function listLines({ steps }: LessonResponse): Line[] {
  const lines = steps.flatMap((step): Line[] => {
    if (step.type === "listen") return step.lines;
    if (step.type === "grammar") return step.examples;
    return step.type === "speak" ? step.answers.slice(0, 1) : [];
  });
  return lines.filter((line, index) => lines.findIndex(({ text }) => text === line.text) === index);
}

/** Whole seconds, so that lines share their silence files. */
export function getPauseSeconds({ reading }: Line): number {
  return Math.ceil(REACTION_SECONDS + SECONDS_PER_KANA * reading.length);
}

export function getLineIndex(trackIndex: number): number {
  return Math.floor(trackIndex / TRACKS_PER_LINE);
}

/**
 * The lock screen's Previous and Next move by one track, natively and with no event of their own.
 * Returns the index of the line that such a move was meant to reach, or null if the change from
 * `previous` was not one. `playedSeconds` is the audio time since `previous` was reported.
 */
export function findSkipTarget(
  previous: PlaylistStatus,
  trackIndex: number,
  playedSeconds: number,
): number | null {
  if (trackIndex === previous.trackIndex || trackIndex % TRACKS_PER_LINE === 0) return null;
  if (trackIndex < previous.trackIndex) return getLineIndex(trackIndex);
  const wasCutShort = previous.remainingSeconds - playedSeconds > SKIP_TOLERANCE_SECONDS;
  return wasCutShort ? getLineIndex(trackIndex) + 1 : null;
}
