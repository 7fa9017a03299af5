import { create } from "zustand";

import { getAudioUri } from "@/data/audio";
import { describeError } from "@/data/errors";
import type { PlaybackOptions } from "@/services/player";
import { getServices } from "@/services/services";

import { useConnectionStore } from "./connection";
import { useMicrophoneStore } from "./microphone";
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

async function playClip(clip: Clip, signal: AbortSignal) {
  usePlaybackStore.setState({ playback: { clip, isLoading: true } });
  const uri = await getAudioUri(clip.audioKey);
  if (signal.aborted) return;
  usePlaybackStore.setState({ playback: { clip, isLoading: false } });
  const rate = PLAYBACK_RATES[clip.speed ?? usePreferencesStore.getState().audioSpeed];
  const { startSeconds, endSeconds } = clip;
  return getServices().player.play(uri, { rate, startSeconds, endSeconds }, signal);
}

/**
 * Plays clips in order, replacing whatever is playing. A failure shows a message with Retry,
 * except for autoplay while offline, when every step or card could fail.
 */
export async function playClips(
  clips: readonly Clip[],
  { isAutoplay = false } = {},
): Promise<void> {
  // Playback would end the recording on iOS, and be recorded on Android.
  if (useMicrophoneStore.getState().isRecording) return;
  stopPlayback();
  currentController = new AbortController();
  const { signal } = currentController;
  try {
    for (const clip of clips) {
      // After headphones are unplugged, the next clip would come out of the speaker.
      if (signal.aborted || (await playClip(clip, signal)) === "interrupted") break;
    }
  } catch (error) {
    const isExpected = isAutoplay && !useConnectionStore.getState().isOnline;
    if (!signal.aborted && !isExpected) {
      showToast(describeError(error), { label: "Retry", onPress: () => void playClips(clips) });
    }
  }
  if (!signal.aborted) stopPlayback();
}
