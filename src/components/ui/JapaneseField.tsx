import type { ComponentProps } from "react";

import { convertRomajiToKana, containsRomaji } from "@/utils/romaji";

import { TextField } from "./TextField";

type Props = ComponentProps<typeof TextField> & { value: string };

/**
 * Takes Japanese or romaji, and previews the kana under the field. The typed text is never
 * rewritten, because that would break an IME's composition: callers submit
 * `convertRomajiToKana(value)`.
 */
export function JapaneseField({ hint, ...fieldProps }: Props) {
  const { value } = fieldProps;
  return (
    <TextField
      isJapanese
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      placeholder="Japanese or romaji"
      hint={containsRomaji(value) ? convertRomajiToKana(value) : hint}
      {...fieldProps}
    />
  );
}
