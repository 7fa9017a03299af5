import { useState } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListRow } from "@/components/ui/ListRow";
import { useOutboxStore } from "@/stores/outbox/items";
import { signOut } from "@/stores/session";

const SYNCED_TEXT = {
  title: "Sign out?",
  message: "Your progress is safe in your account. Downloads are removed from this phone.",
  confirmLabel: "Yes, sign out",
};

const UNSYNCED_TEXT = {
  title: "Some work hasn’t synced",
  message:
    "It’s only on this phone, and signing out erases it. To keep it, stay signed in until it has synced.",
  confirmLabel: "Erase it and sign out",
};

export function SignOutRow() {
  const hasQueuedWork = useOutboxStore((state) => state.items.length > 0);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconBadge name="logout" />}
        title="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          {...(hasQueuedWork ? UNSYNCED_TEXT : SYNCED_TEXT)}
          cancelLabel="Stay signed in"
          onConfirm={() => void signOut()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
