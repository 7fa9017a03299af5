import { useState } from "react";

import { NameField, validateName } from "@/components/onboarding/NameField";
import { Button } from "@/components/ui/Button";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";

type Props = { name: string | null; onChange: (name: string | null) => void };

export function NameRow({ name, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  // Outlives the sheet, so that closing it by accident loses nothing.
  const [draft, setDraft] = useState<string | null>(null);
  const text = draft ?? name ?? "";

  function saveName() {
    if (validateName(text)) return;
    onChange(text.trim() || null);
    setDraft(null);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        leading={<IconBadge name="account-outline" />}
        title="Name"
        description={name || "Not set"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Name"
          onClose={() => setIsOpen(false)}
          footer={<Button label="Save" onPress={saveName} />}
        >
          <NameField autoFocus value={text} onChangeText={setDraft} onSubmitEditing={saveName} />
        </Sheet>
      )}
    </>
  );
}
