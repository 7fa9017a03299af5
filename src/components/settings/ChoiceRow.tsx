import { useState } from "react";

import type { IconName } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListRow } from "@/components/ui/ListRow";
import { RadioCards, type RadioOption } from "@/components/ui/RadioCards";
import { Sheet } from "@/components/ui/Sheet";

type Props<Value> = {
  title: string;
  icon: IconName;
  options: readonly RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Shows the current choice, and opens a sheet of the others. */
export function ChoiceRow<Value>({ title, icon, options, value, onChange }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function chooseValue(chosenValue: Value) {
    setIsOpen(false);
    if (chosenValue !== value) onChange(chosenValue);
  }

  return (
    <>
      <ListRow
        leading={<IconBadge name={icon} />}
        title={title}
        description={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RadioCards label={title} options={options} value={value} onChange={chooseValue} />
        </Sheet>
      )}
    </>
  );
}
