import { createAudioPlayer, type AudioStatus } from "expo-audio";

import { applyAudioMode } from "./audioMode";

export type PlaybackOptions = { rate?: number; startSeconds?: number; endSeconds?: number };

export type Player = {
  /**
   * Plays a local file. Resolves when it ends or `signal` aborts, or to "interrupted" when the
   * system pauses it: for a call, unplugged headphones, or the app leaving the foreground.
   */
  play(uri: string, options: PlaybackOptions, signal: AbortSignal): Promise<"interrupted" | void>;
};

/** Short enough to stop a word's playback within half a mora of `endSeconds`. */
const STATUS_INTERVAL_MILLISECONDS = 50;
/** iOS can report the pause at the end of a file before it reports the finish. */
const END_TOLERANCE_SECONDS = 0.1;

export function createPlayer(): Player {
  return {
    async play(uri, { rate = 1, startSeconds = 0, endSeconds = Infinity }, signal) {
      await applyAudioMode();
      if (signal.aborted) return;
      const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MILLISECONDS });
      let hasStarted = false;

      const completion = new Promise<"interrupted" | void>((resolve, reject) => {
        signal.addEventListener("abort", () => resolve());
        player.addListener("playbackStatusUpdate", (status: AudioStatus) => {
          const isPaused = hasStarted && !status.playing && !status.isBuffering;
          const isAtEnd = status.duration - status.currentTime <= END_TOLERANCE_SECONDS;
          hasStarted ||= status.playing;
          if (status.error) reject(new Error(`Playback failed: ${status.error}`));
          else if (status.didJustFinish || status.currentTime >= endSeconds) resolve();
          else if (isPaused) resolve(isAtEnd ? undefined : "interrupted");
        });
      });

      try {
        player.setPlaybackRate(rate, "high");
        if (startSeconds > 0) await player.seekTo(startSeconds, 0, 0);
        player.play();
        return await completion;
      } finally {
        player.pause();
        player.release();
      }
    },
  };
}
