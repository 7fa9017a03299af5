import { createAudioPlaylist } from "expo-audio";

import { applyAudioMode } from "./audioMode";

export type PlaylistStatus = {
  trackIndex: number;
  /** Of the current track; zero or less until its duration is known. */
  remainingSeconds: number;
  isPlaying: boolean;
  didJustFinish: boolean;
};

export type LockScreenMetadata = { title: string; artist: string };

/** Local files that play in order, also with the screen locked. */
export type Playlist = {
  play(): void;
  pause(): void;
  skipTo(trackIndex: number): void;
  setRate(rate: number): void;
  /** The first call also shows the lock-screen controls. */
  setMetadata(metadata: LockScreenMetadata): void;
  release(): void;
};

export type PlaylistFactory = (
  uris: string[],
  onStatus: (status: PlaylistStatus) => void,
) => Promise<Playlist>;

const STATUS_INTERVAL_MILLISECONDS = 250;
const LOCK_SCREEN_OPTIONS = {
  showNextTrack: true,
  showPreviousTrack: true,
  // Hides the scrub bar, which would restart with every track.
  isLiveStream: true,
};

export const createPlaylist: PlaylistFactory = async (uris, onStatus) => {
  await applyAudioMode({ shouldPlayInBackground: true });
  const playlist = createAudioPlaylist({
    sources: uris.map((uri) => ({ uri })),
    updateInterval: STATUS_INTERVAL_MILLISECONDS,
  });
  const subscription = playlist.addListener("playlistStatusUpdate", (status) =>
    onStatus({
      trackIndex: status.currentIndex,
      remainingSeconds: status.duration - status.currentTime,
      isPlaying: status.playing,
      didJustFinish: status.didJustFinish,
    }),
  );
  let isOnLockScreen = false;
  return {
    play: () => playlist.play(),
    pause: () => playlist.pause(),
    skipTo: (trackIndex) => playlist.skipTo(trackIndex),
    setRate: (rate) => void (playlist.playbackRate = rate),
    setMetadata(metadata) {
      if (isOnLockScreen) playlist.updateLockScreenMetadata(metadata);
      else playlist.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
      isOnLockScreen = true;
    },
    release() {
      subscription.remove();
      playlist.pause();
      // destroy() only unregisters the playlist; release() frees the native player.
      playlist.destroy();
      playlist.release();
      void applyAudioMode();
    },
  };
};
