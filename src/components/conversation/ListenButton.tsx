import { IconButton } from "@/components/ui/IconButton";
import { prefetchAudio } from "@/data/audio";
import { playClips, stopPlayback, usePlaybackStore } from "@/stores/playback";

type Props = { audioKeys: string[] };

/** Plays the sentences of a turn in order. */
export function ListenButton({ audioKeys }: Props) {
  const playback = usePlaybackStore(({ playback }) =>
    playback && audioKeys.includes(playback.clip.audioKey) ? playback : null,
  );

  function playTurn() {
    void playClips(audioKeys.map((audioKey) => ({ audioKey })));
    prefetchAudio(audioKeys);
  }

  return (
    <IconButton
      icon={playback ? "stop" : "volume-high"}
      label={playback ? "Stop" : "Listen"}
      isLoading={playback?.isLoading && playback.clip.audioKey === audioKeys[0]}
      onPress={playback ? stopPlayback : playTurn}
    />
  );
}
