import { AudioButton } from "@/components/ui/AudioButton";
import { IconBadge } from "@/components/ui/IconBadge";
import { IconButton } from "@/components/ui/IconButton";
import type { SavedPhrase } from "@/data/operations/phrases";
import { MINIMUM_TARGET } from "@/theme/tokens";

type Props = {
  phrase: Pick<SavedPhrase, "jp" | "line">;
  isLocked: boolean;
  onUnlock: () => void;
};

export function PlayButton({ phrase: { jp, line }, isLocked, onUnlock }: Props) {
  if (!line) return <IconBadge name="cloud-upload-outline" tone="neutral" size={MINIMUM_TARGET} />;
  if (!isLocked) return <AudioButton audioKey={line.audioKey} label={`Play ${jp}`} icon="play" />;
  return (
    <IconButton
      icon="lock-outline"
      label={`Subscribe to hear ${jp}`}
      variant="tonal"
      tone="neutral"
      onPress={onUnlock}
    />
  );
}
