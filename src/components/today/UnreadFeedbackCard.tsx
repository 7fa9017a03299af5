import { useState } from "react";

import { FeedbackPanel } from "@/components/feedback/FeedbackPanel";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { markAttemptRead, useUnreadAttemptsStore } from "@/stores/attempts";
import { useIsOnline } from "@/stores/connection";
import { useOutboxStore } from "@/stores/outbox/items";
import { formatCount } from "@/utils/text";

/** Leads to feedback that arrived after the learner had moved on. A conversation shows its own. */
export function UnreadFeedbackCard() {
  const isOnline = useIsOnline();
  const unreadAttempts = useUnreadAttemptsStore((state) => state.attempts);
  const queuedItems = useOutboxStore((state) => state.items);
  const [openAttemptId, setOpenAttemptId] = useState<string | null>(null);
  const readyIds = unreadAttempts
    .filter(
      ({ id, sessionId }) => sessionId === null && !queuedItems.some((item) => item.id === id),
    )
    .map(({ id }) => id);

  function openNextAttempt(currentId: string) {
    if (isOnline) markAttemptRead(currentId);
    setOpenAttemptId(isOnline ? (readyIds.find((id) => id !== currentId) ?? null) : null);
  }

  return (
    <>
      {readyIds.length > 0 && (
        <ListGroup>
          <ListRow
            leading={<IconBadge name="message-check" tone="success" />}
            title="Your feedback is ready"
            description={`${formatCount(readyIds.length, "answer")} to look back at`}
            onPress={() => setOpenAttemptId(readyIds[0]!)}
          />
        </ListGroup>
      )}
      {openAttemptId !== null && (
        <FeedbackPanel
          attemptId={openAttemptId}
          onContinue={() => openNextAttempt(openAttemptId)}
          onClose={() => setOpenAttemptId(null)}
        />
      )}
    </>
  );
}
