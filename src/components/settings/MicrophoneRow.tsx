import { IconBadge } from "@/components/ui/IconBadge";
import { ListRow } from "@/components/ui/ListRow";
import { useMicrophonePermission } from "@/hooks/useMicrophonePermission";
import { getServices } from "@/services/services";
import { requestMicrophonePermission } from "@/stores/microphone";

const STATUSES = {
  granted: { icon: "microphone-outline", tone: "success", text: "Allowed" },
  undetermined: {
    icon: "microphone-outline",
    tone: "primary",
    text: "Not asked yet. Tap to allow.",
  },
  denied: { icon: "microphone-off", tone: "warning", text: "Off. Tap to open your settings." },
} as const;

export function MicrophoneRow() {
  const permission = useMicrophonePermission();
  const { icon, tone, text } = STATUSES[permission];
  // The system prompts only once; after that the choice is in its settings.
  const changePermission =
    permission === "undetermined" ? requestMicrophonePermission : getServices().openSystemSettings;
  return (
    <ListRow
      leading={<IconBadge name={icon} tone={tone} />}
      title="Microphone"
      description={text}
      onPress={() => void changePermission()}
    />
  );
}
