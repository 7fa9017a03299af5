import type { ComponentProps } from "react";

import { playClips, stopPlayback, usePlaybackStore, type Clip } from "@/stores/playback";

import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";

type Props = Pick<ComponentProps<typeof IconButton>, "variant" | "tone" | "size"> &
  Pick<Clip, "audioKey" | "speed"> & {
    label: string;
    icon?: IconName;
    /** Draws a pill with the label, rather than a round icon. */
    isLabelShown?: boolean;
  };

export function AudioButton({
  audioKey,
  speed,
  label,
  icon = speed === "slow" ? "tortoise" : "volume-high",
  isLabelShown = false,
  variant = "tonal",
  ...iconButtonProps
}: Props) {
  const playback = usePlaybackStore(({ playback }) =>
    playback?.clip.audioKey === audioKey && playback.clip.speed === speed ? playback : null,
  );
  const control = {
    label,
    icon: playback ? "stop" : icon,
    onPress: () => (playback ? stopPlayback() : void playClips([{ audioKey, speed }])),
  } as const;
  if (isLabelShown) return <Button variant="tonal" isCompact {...control} />;
  return (
    <IconButton
      variant={variant}
      isLoading={playback?.isLoading}
      {...control}
      {...iconButtonProps}
    />
  );
}
