import type { ComponentProps } from "react";

import { TextField } from "@/components/ui/TextField";
import { countCodePoints } from "@/utils/text";

type Props = Omit<ComponentProps<typeof TextField>, "label"> & { value: string };

const MAXIMUM_NAME_LENGTH = 50;

export function validateName(name: string): string | undefined {
  const isTooLong = countCodePoints(name.trim()) > MAXIMUM_NAME_LENGTH;
  return isTooLong ? `Use at most ${MAXIMUM_NAME_LENGTH} characters.` : undefined;
}

export function NameField(props: Props) {
  return (
    <TextField
      label="What should we call you?"
      placeholder="Optional"
      autoComplete="given-name"
      error={validateName(props.value)}
      {...props}
    />
  );
}
