import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { endConversation } from "@/data/conversations";
import { describeError } from "@/data/errors";
import type { SessionResponse } from "@/data/generated";
import { discardDraft, useDraft, usePendingRecordingId } from "@/stores/conversationDrafts";

type Props = { session: SessionResponse; onEnded: () => void; onClose: () => void };

export function EndSheet({ session, onEnded, onClose }: Props) {
  const navigation = useNavigation();
  const draft = useDraft(session.id);
  const recordingId = usePendingRecordingId(session.id);
  const hasUnsentReply = draft.text !== "" || draft.unsentTurn !== null || !!recordingId;
  const hasReplied = session.turnCount > 1;
  const ending = useMutation({
    mutationFn: () => endConversation(session.id),
    onSuccess() {
      discardDraft(session.id);
      onClose();
      if (hasReplied) onEnded();
      else navigation.goBack();
    },
  });

  return (
    <Sheet
      title="End this conversation?"
      onClose={onClose}
      footer={
        <>
          <Button
            label={hasReplied ? "End and see summary" : "End conversation"}
            isLoading={ending.isPending}
            onPress={() => ending.mutate()}
          />
          <Button label="Keep talking" variant="tonal" onPress={onClose} />
        </>
      }
    >
      <AppText tone="secondary">
        To take a break instead, just go back. It will be waiting in Talk.
      </AppText>
      {hasUnsentReply && <Notice tone="warning" message="Your unsent reply will be deleted." />}
      {ending.error && <Notice message={describeError(ending.error)} />}
    </Sheet>
  );
}
