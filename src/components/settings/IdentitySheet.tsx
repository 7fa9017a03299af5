import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { PasswordField } from "@/components/ui/PasswordField";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { describeError } from "@/data/errors";
import { requestCode } from "@/data/generated";
import { useSessionStore } from "@/stores/session";
import type { Tone } from "@/theme/theme";

import type { ConfirmedAction } from "./useConfirmedAction";

type Props = { action: ConfirmedAction; confirmLabel: string; tone?: Tone };

/** Asks for the password, or for a code by e-mail, and submits `action` with it. */
export function IdentitySheet({ action, confirmLabel, tone }: Props) {
  const { email = "", hasPassword } = useSessionStore((state) => state.account) ?? {};
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [secret, setSecret] = useState("");
  const codeRequest = useMutation({
    mutationFn: () => requestCode({ body: { email } }),
    onSuccess() {
      setIsCodeSent(true);
      setSecret("");
      action.clearError();
    },
  });
  const hasField = isCodeSent || hasPassword;

  function submitSecret() {
    if (secret !== "") action.submit(isCodeSent ? { code: secret } : { currentPassword: secret });
  }

  const fieldProps = {
    autoFocus: true,
    value: secret,
    error: action.error ? describeError(action.error) : undefined,
    onChangeText: setSecret,
    onSubmitEditing: submitSecret,
  };
  const footer = hasField && (
    <Button
      label={confirmLabel}
      tone={tone}
      isDisabled={secret === ""}
      isLoading={action.isPending}
      onPress={submitSecret}
    />
  );

  return (
    <Sheet title="Confirm it’s you" onClose={action.cancel} footer={footer}>
      {!hasField && <AppText tone="secondary">We’ll send a 6-digit code to {email}.</AppText>}
      {isCodeSent && (
        <TextField
          label="Code"
          hint={`We sent it to ${email}. It works for 10 minutes.`}
          inputMode="numeric"
          autoComplete="one-time-code"
          {...fieldProps}
        />
      )}
      {hasPassword && !isCodeSent && (
        <PasswordField label="Current password" autoComplete="current-password" {...fieldProps} />
      )}
      {codeRequest.error && <Notice message={describeError(codeRequest.error)} />}
      <Button
        label={isCodeSent ? "Send a new code" : "E-mail me a code"}
        variant={hasField ? "text" : "filled"}
        isCompact={hasField}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate()}
      />
    </Sheet>
  );
}
