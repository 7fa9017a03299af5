import type { PlaylistStatus } from "@/services/playlist";
import { getServices } from "@/services/services";
import { recordPractice } from "@/stores/learner";

import { findSkipTarget, getLineIndex, TRACKS_PER_LINE } from "./tracks";
import type { QueueItem } from "./useListeningQueue";

export type PlaybackState = { trackIndex: number; isPlaying: boolean; isFinished: boolean };
export type Playback = Awaited<ReturnType<typeof createPlayback>>;

/** At most this much practice is lost if the system kills the app. */
const PRACTICE_BATCH_SECONDS = 60;
/** Statuses arrive four times a second, so a longer interval means that the app was suspended. */
const MAXIMUM_STATUS_INTERVAL_SECONDS = 5;

/** Driven by the playlist's events alone: with the screen locked, timers and renders can stop. */
export async function createPlayback(
  items: QueueItem[],
  unitTitle: string,
  onChange: (state: PlaybackState) => void,
) {
  let lastStatus = { trackIndex: 0, remainingSeconds: 0, isPlaying: false, didJustFinish: false };
  let lastStatusTime = Date.now();
  let unrecordedSeconds = 0;
  let playbackRate = 1;
  let isFinished = false;
  const trackUris = items.flatMap((item) => item.trackUris);
  const playlist = await getServices().createPlaylist(trackUris, handleStatus);

  function flushPractice(): void {
    if (unrecordedSeconds >= 1) recordPractice("listening", unrecordedSeconds);
    unrecordedSeconds = 0;
  }

  function updateMetadata(lineIndex: number): void {
    const { line } = items[lineIndex]!;
    playlist.setMetadata({ title: line.text, artist: line.meaning ?? unitTitle });
  }

  function skipToLine(lineIndex: number): void {
    if (lineIndex < items.length) playlist.skipTo(Math.max(0, lineIndex) * TRACKS_PER_LINE);
  }

  function handleStatus(status: PlaylistStatus): void {
    const { trackIndex, isPlaying, didJustFinish } = status;
    const previous = lastStatus;
    const playedSeconds = previous.isPlaying ? Math.max(0, Date.now() - lastStatusTime) / 1000 : 0;
    lastStatus = status;
    lastStatusTime = Date.now();

    unrecordedSeconds += Math.min(playedSeconds, MAXIMUM_STATUS_INTERVAL_SECONDS);
    if (unrecordedSeconds >= PRACTICE_BATCH_SECONDS || didJustFinish) flushPractice();

    const hasTrackChanged = trackIndex !== previous.trackIndex;
    if (hasTrackChanged) updateMetadata(getLineIndex(trackIndex));
    isFinished = didJustFinish || (isFinished && !hasTrackChanged);
    if (hasTrackChanged || didJustFinish || isPlaying !== previous.isPlaying)
      onChange({ trackIndex, isPlaying, isFinished });

    const targetLineIndex = findSkipTarget(previous, trackIndex, playedSeconds * playbackRate);
    if (targetLineIndex !== null) skipToLine(targetLineIndex);
  }

  updateMetadata(0);
  return {
    play() {
      if (isFinished) skipToLine(0);
      playlist.play();
    },
    pause: playlist.pause,
    skipToLine,
    setRate(rate: number) {
      playbackRate = rate;
      playlist.setRate(rate);
    },
    release() {
      flushPractice();
      playlist.release();
    },
  };
}
