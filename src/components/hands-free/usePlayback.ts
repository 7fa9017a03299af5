import { useEffect, useState } from "react";

import { describeError } from "@/data/errors";
import { PLAYBACK_RATES, stopPlayback } from "@/stores/playback";
import { usePreferencesStore } from "@/stores/preferences";
import { showToast } from "@/stores/toast";

import { createPlayback, type Playback, type PlaybackState } from "./playback";
import type { QueueItem } from "./useListeningQueue";

const INITIAL_STATE: PlaybackState = { trackIndex: 0, isPlaying: false, isFinished: false };

/** Plays `items` while the component is mounted. `playback` is null until the player exists. */
export function usePlayback(items: QueueItem[], unitTitle: string) {
  const [playback, setPlayback] = useState<Playback | null>(null);
  const [state, setState] = useState(INITIAL_STATE);
  const audioSpeed = usePreferencesStore((preferences) => preferences.audioSpeed);

  useEffect(() => {
    stopPlayback();
    const creation = createPlayback(items, unitTitle, setState);
    creation.then(setPlayback, (error: unknown) => showToast(describeError(error)));
    return () => {
      creation.then(
        (createdPlayback) => createdPlayback.release(),
        () => {},
      );
    };
  }, [items, unitTitle]);

  useEffect(() => playback?.setRate(PLAYBACK_RATES[audioSpeed]), [playback, audioSpeed]);

  useEffect(() => {
    if (usePreferencesStore.getState().isAutoplayEnabled) playback?.play();
  }, [playback]);

  return { playback, ...state };
}
