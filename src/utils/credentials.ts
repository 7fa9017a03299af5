import { z } from "zod";

import { countCodePoints } from "./text";

const MINIMUM_PASSWORD_LENGTH = 8;
const MAXIMUM_PASSWORD_LENGTH = 256;

// Each function returns the message to show beside its field, or undefined for a valid value.

export function validateEmail(email: string): string | undefined {
  const schema = z.email({ pattern: z.regexes.unicodeEmail });
  const isValid = schema.safeParse(email.normalize("NFKC").trim()).success;
  return isValid ? undefined : "Enter an e-mail address, like sam@example.com.";
}

export function validateNewPassword(password: string): string | undefined {
  const length = countCodePoints(password);
  if (length < MINIMUM_PASSWORD_LENGTH)
    return `Use at least ${MINIMUM_PASSWORD_LENGTH} characters.`;
  if (length > MAXIMUM_PASSWORD_LENGTH) return `Use at most ${MAXIMUM_PASSWORD_LENGTH} characters.`;
  return undefined;
}
