import { useEffect } from "react";

import { playClips, stopPlayback } from "@/stores/playback";
import { usePreferencesStore } from "@/stores/preferences";

/** Plays the clips when they appear, if the learner allows that, and stops playback on unmount. */
export function useAutoplay(audioKeys: readonly string[]): void {
  const joinedKeys = audioKeys.join(" ");
  useEffect(() => {
    if (joinedKeys !== "" && usePreferencesStore.getState().isAutoplayEnabled) {
      const clips = joinedKeys.split(" ").map((audioKey) => ({ audioKey }));
      void playClips(clips, { isAutoplay: true });
    }
    return stopPlayback;
  }, [joinedKeys]);
}
