import { createAudioPlayer, type AudioStatus } from "expo-audio";

import { applyAudioMode } from "./audioMode";

export type PlaybackOptions = { rate?: number; startSeconds?: number; endSeconds?: number };

export type Player = {
  /** Plays a local file. Resolves when it ends, is interrupted, or `signal` aborts. */
  play(uri: string, options: PlaybackOptions, signal: AbortSignal): Promise<void>;
};

/** Short enough to stop a word's playback within half a mora of `endSeconds`. */
const STATUS_INTERVAL_MILLISECONDS = 50;

export function createPlayer(): Player {
  return {
    async play(uri, { rate = 1, startSeconds = 0, endSeconds = Infinity }, signal) {
      await applyAudioMode();
      if (signal.aborted) return;
      const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MILLISECONDS });
      let hasStarted = false;

      const completion = new Promise<void>((resolve, reject) => {
        signal.addEventListener("abort", () => resolve());
        player.addListener("playbackStatusUpdate", (status: AudioStatus) => {
          const isInterrupted = hasStarted && !status.playing && !status.isBuffering;
          hasStarted ||= status.playing;
          if (status.error) reject(new Error(`Playback failed: ${status.error}`));
          if (status.didJustFinish || isInterrupted || status.currentTime >= endSeconds) resolve();
        });
      });

      try {
        player.setPlaybackRate(rate, "high");
        if (startSeconds > 0) await player.seekTo(startSeconds, 0, 0);
        player.play();
        await completion;
      } finally {
        player.pause();
        player.release();
      }
    },
  };
}
