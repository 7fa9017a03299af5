import { useMutation } from "@tanstack/react-query";
import { useRef, useState, type ComponentRef } from "react";
import type { TextInput } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { PasswordField } from "@/components/ui/PasswordField";
import { TextField } from "@/components/ui/TextField";
import { describeError, NetworkError } from "@/data/errors";
import { logIn, requestCode, signUp } from "@/data/generated";
import { startSession } from "@/stores/session";
import { validateEmail, validateNewPassword } from "@/utils/credentials";

type Props = { email: string; onEmailChange: (email: string) => void; onCodeSent: () => void };

const MODES = {
  signUp: {
    title: "Create your account",
    submitLabel: "Start speaking",
    switchLabel: "I already have an account",
    autoComplete: "new-password",
    validatePassword: validateNewPassword,
    sendRequest: signUp,
  },
  logIn: {
    title: "Welcome back",
    submitLabel: "Sign in",
    switchLabel: "Create an account",
    autoComplete: "current-password",
    validatePassword: (password: string) => (password === "" ? "Enter your password." : undefined),
    sendRequest: logIn,
  },
} as const;

export function PasswordForm({ email, onEmailChange, onCodeSent }: Props) {
  const [isNewAccount, setIsNewAccount] = useState(true);
  const [password, setPassword] = useState("");
  const [errors, setErrors] = useState<{ email?: string; password?: string }>({});
  const passwordInput = useRef<ComponentRef<typeof TextInput>>(null);
  const mode = isNewAccount ? MODES.signUp : MODES.logIn;
  const signIn = useMutation({
    mutationFn: async () => startSession(await mode.sendRequest({ body: { email, password } })),
  });
  const codeRequest = useMutation({
    mutationFn: () => requestCode({ body: { email } }),
    onSuccess: onCodeSent,
  });
  const requestError = signIn.error ?? codeRequest.error;

  function submitPassword() {
    const fieldErrors = { email: validateEmail(email), password: mode.validatePassword(password) };
    setErrors(fieldErrors);
    codeRequest.reset();
    if (!fieldErrors.email && !fieldErrors.password) signIn.mutate();
  }

  function submitCodeRequest() {
    const emailError = validateEmail(email);
    setErrors({ email: emailError });
    signIn.reset();
    if (!emailError) codeRequest.mutate();
  }

  function switchMode() {
    setIsNewAccount(!isNewAccount);
    setErrors({});
    signIn.reset();
  }

  return (
    <>
      <AppText role="heading" variant="title">
        {mode.title}
      </AppText>
      <TextField
        label="E-mail"
        placeholder="E-mail"
        isLabelHidden
        value={email}
        error={errors.email}
        onChangeText={onEmailChange}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        label="Password"
        placeholder="Password"
        isLabelHidden
        value={password}
        error={errors.password}
        onChangeText={setPassword}
        autoComplete={mode.autoComplete}
        returnKeyType="go"
        onSubmitEditing={submitPassword}
      />
      {requestError && <Notice message={describeError(requestError)} />}
      <Button
        label={signIn.error instanceof NetworkError ? "Retry" : mode.submitLabel}
        isLoading={signIn.isPending}
        onPress={submitPassword}
      />
      <Button
        label="E-mail me a code instead"
        variant="tonal"
        isLoading={codeRequest.isPending}
        onPress={submitCodeRequest}
      />
      <Button label={mode.switchLabel} variant="text" isCompact onPress={switchMode} />
    </>
  );
}
