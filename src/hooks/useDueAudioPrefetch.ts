import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { prefetchAudio } from "@/data/audio";
import type { ReviewCardResponse } from "@/data/generated";
import { useConnectionStore } from "@/stores/connection";

/** Three rounds of flashcards, at about 7 kB a word. */
const PREFETCH_COUNT = 60;

/** On Wi-Fi, caches the audio of the next due words so that they can be heard offline. */
export function useDueAudioPrefetch(dueCards: readonly ReviewCardResponse[] | undefined): void {
  const isWifi = useConnectionStore((state) => state.isWifi);
  // A prefetch replaces the pending ones, which belong to whichever screen is on top.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isWifi || !isFocused || !dueCards?.length) return;
    prefetchAudio(dueCards.slice(0, PREFETCH_COUNT).map(({ line }) => line.audioKey));
  }, [isWifi, isFocused, dueCards]);
}
