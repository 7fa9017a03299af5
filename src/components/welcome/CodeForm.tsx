import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { TextField } from "@/components/ui/TextField";
import { describeError, NetworkError } from "@/data/errors";
import { requestCode, verifyCode } from "@/data/generated";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { startSession } from "@/stores/session";

type Props = { email: string; onCancel: () => void };

export function CodeForm({ email, onCancel }: Props) {
  const [code, setCode] = useState("");
  const verification = useMutation({
    mutationFn: async () => startSession(await verifyCode({ body: { email, code } })),
  });
  const codeRequest = useMutation({
    mutationFn: () => requestCode({ body: { email } }),
    onMutate: () => verification.reset(),
  });
  useHardwareBack(onCancel);

  function submitCode() {
    codeRequest.reset();
    verification.mutate();
  }

  return (
    <>
      <AppText role="heading" variant="title">
        Check your e-mail
      </AppText>
      <AppText tone="secondary">
        We sent a 6-digit code to {email.trim()}. It works for 10 minutes.
      </AppText>
      <TextField
        label="Code"
        placeholder="6-digit code"
        isLabelHidden
        autoFocus
        value={code}
        error={verification.error ? describeError(verification.error) : undefined}
        onChangeText={setCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submitCode}
      />
      {codeRequest.error && <Notice message={describeError(codeRequest.error)} />}
      {codeRequest.isSuccess && (
        <Notice tone="success" icon="check" message="A new code is on its way." />
      )}
      <Button
        label={verification.error instanceof NetworkError ? "Retry" : "Continue"}
        isDisabled={code.trim() === ""}
        isLoading={verification.isPending}
        onPress={submitCode}
      />
      <Button
        label="Send a new code"
        variant="tonal"
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate()}
      />
      <Button
        label="Use another address or a password"
        variant="text"
        isCompact
        onPress={onCancel}
      />
    </>
  );
}
