import { useState } from "react";
import { Keyboard } from "react-native";

import { RadioCards } from "@/components/ui/RadioCards";
import { Sheet } from "@/components/ui/Sheet";

import { FilterChip } from "./FilterChip";

type Props<Value> = {
  name: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

const ANY_VALUE = "any";

/** A chip that opens a sheet of options, of which the first clears the filter. */
export function FilterMenu<Value extends string>({ name, options, value, onChange }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function chooseValue(chosenValue: string) {
    setIsOpen(false);
    onChange(options.find((option) => option.value === chosenValue)?.value);
  }

  return (
    <>
      <FilterChip
        name={name}
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          <RadioCards<string>
            label={name}
            options={[{ value: ANY_VALUE, label: `Any ${name.toLowerCase()}` }, ...options]}
            value={value ?? ANY_VALUE}
            onChange={chooseValue}
          />
        </Sheet>
      )}
    </>
  );
}
