import type { PlaylistStatus } from "@/services/playlist";

/** A playlist that reports each command at once. `emitStatus` stands in for the native player. */
export function createTestPlaylist(_uris: string[], onStatus: (status: PlaylistStatus) => void) {
  let status = { trackIndex: 0, remainingSeconds: 0, isPlaying: false, didJustFinish: false };
  function emitStatus(changes: Partial<PlaylistStatus>): void {
    status = { ...status, didJustFinish: false, ...changes };
    onStatus(status);
  }
  return {
    emitStatus,
    play: () => emitStatus({ isPlaying: true }),
    pause: () => emitStatus({ isPlaying: false }),
    skipTo: jest.fn((trackIndex: number) => emitStatus({ trackIndex, remainingSeconds: 0 })),
    setRate: jest.fn(),
    setMetadata: jest.fn(),
    release: jest.fn(),
  };
}
