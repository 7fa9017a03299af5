import { useEffect } from "react";

import { prefetchAudio } from "@/data/audio";
import type { TurnResponse } from "@/data/generated";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAutoplay } from "@/hooks/useAutoplay";
import { usePreferencesStore } from "@/stores/preferences";

type Props = { reply: TurnResponse };

/** Plays or announces a reply. Key it by the turn: a repeated line has the same audio keys. */
export function ReplyAutoplay({ reply: { jp, audioKeys } }: Props) {
  const isAutoplayEnabled = usePreferencesStore((state) => state.isAutoplayEnabled);
  useAutoplay(audioKeys);
  useAnnouncement(isAutoplayEnabled ? null : jp);
  // The later sentences are synthesised while the first one plays.
  useEffect(() => prefetchAudio(audioKeys), [audioKeys]);
  return null;
}
