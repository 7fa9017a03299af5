import { useAutoplay } from "@/hooks/useAutoplay";
import { useIsOnline } from "@/stores/connection";

/** Offline, a clip may not be on the phone, and each card would report that. */
export function useDrillAutoplay(audioKey: string | null): void {
  const isOnline = useIsOnline();
  useAutoplay(isOnline && audioKey !== null ? [audioKey] : []);
}
