import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListRow } from "@/components/ui/ListRow";
import { describeError } from "@/data/errors";
import { eraseRecordings } from "@/stores/account";
import { showToast } from "@/stores/toast";

export function DeleteRecordingsRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: eraseRecordings,
    onSuccess() {
      setIsConfirming(false);
      showToast("Your recordings have been deleted.");
    },
    onError: (error) => showToast(describeError(error)),
  });
  return (
    <>
      <ListRow
        leading={<IconBadge name="waveform" tone="error" />}
        title="Delete my recordings"
        description="Your scores and feedback stay"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete your recordings?"
          message="Every recording of your voice is erased, including any still waiting to sync. Your scores and written feedback stay. This can’t be undone."
          confirmLabel="Delete recordings"
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
