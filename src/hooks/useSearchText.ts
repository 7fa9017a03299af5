import { useState } from "react";

import { validateSearch } from "@/utils/search";

import { useDebouncedValue } from "./useDebouncedValue";

/** The props of a SearchField, and the text to search for: empty while the field's is too long. */
export function useSearchText(initialText = "") {
  const [value, onChangeText] = useState(initialText);
  const error = validateSearch(value);
  const search = useDebouncedValue(error ? "" : value.trim());
  return { search, fieldProps: { value, onChangeText, error } };
}
