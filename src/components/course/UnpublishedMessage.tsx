import { StatusMessage } from "@/components/ui/StatusMessage";

type Props = { onRetry: () => void };

export function UnpublishedMessage({ onRetry }: Props) {
  return (
    <StatusMessage
      icon="view-grid-outline"
      title="No lessons yet"
      message="The course hasn’t been published. Please check again soon."
      action={{ label: "Check again", onPress: onRetry }}
    />
  );
}
