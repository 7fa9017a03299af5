import { create } from "zustand";

import { getAudioUri } from "@/data/audio";
import { describeError } from "@/data/errors";
import type { PlaybackOptions } from "@/services/player";
import { getServices } from "@/services/services";

import { usePreferencesStore, type AudioSpeed } from "./preferences";
import { showToast } from "./toast";

export type Clip = Omit<PlaybackOptions, "rate"> & {
  audioKey: string;
  /** Defaults to the learner's setting. */
  speed?: AudioSpeed;
};

type Playback = { clip: Clip; isLoading: boolean };

export const PLAYBACK_RATES = { normal: 1, slow: 0.7 };

/** One clip plays at a time in the whole app. */
export const usePlaybackStore = create<{ playback: Playback | null }>(() => ({ playback: null }));

let currentController: AbortController | null = null;

export function stopPlayback(): void {
  currentController?.abort();
  usePlaybackStore.setState({ playback: null });
}

async function playClip(clip: Clip, signal: AbortSignal): Promise<void> {
  usePlaybackStore.setState({ playback: { clip, isLoading: true } });
  const uri = await getAudioUri(clip.audioKey);
  if (signal.aborted) return;
  usePlaybackStore.setState({ playback: { clip, isLoading: false } });
  const rate = PLAYBACK_RATES[clip.speed ?? usePreferencesStore.getState().audioSpeed];
  const { startSeconds, endSeconds } = clip;
  await getServices().player.play(uri, { rate, startSeconds, endSeconds }, signal);
}

/** Plays clips in order, replacing whatever is playing. A failure shows a message with Retry. */
export async function playClips(clips: readonly Clip[]): Promise<void> {
  stopPlayback();
  currentController = new AbortController();
  const { signal } = currentController;
  try {
    for (const clip of clips) {
      if (!signal.aborted) await playClip(clip, signal);
    }
  } catch (error) {
    if (signal.aborted) return;
    showToast(describeError(error), { label: "Retry", onPress: () => void playClips(clips) });
  }
  if (!signal.aborted) stopPlayback();
}
