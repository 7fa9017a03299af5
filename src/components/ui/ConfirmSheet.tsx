import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before an action that loses data. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isLoading,
  onConfirm,
  onCancel,
}: Props) {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label={confirmLabel} tone="error" isLoading={isLoading} onPress={onConfirm} />
          <Button label={cancelLabel} variant="tonal" onPress={onCancel} />
        </>
      }
    >
      <AppText tone="secondary">{message}</AppText>
    </Sheet>
  );
}
