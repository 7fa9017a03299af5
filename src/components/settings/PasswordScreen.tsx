import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { PasswordField } from "@/components/ui/PasswordField";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { describeError } from "@/data/errors";
import { savePassword } from "@/stores/account";
import { useSessionStore } from "@/stores/session";
import { showToast } from "@/stores/toast";
import { validateNewPassword } from "@/utils/credentials";

import { IdentitySheet } from "./IdentitySheet";
import { useConfirmedAction } from "./useConfirmedAction";

export function PasswordScreen() {
  const navigation = useNavigation();
  const hasPassword = useSessionStore((state) => state.account?.hasPassword);
  const [newPassword, setNewPassword] = useState("");
  const [fieldError, setFieldError] = useState<string>();
  const action = useConfirmedAction(async (confirmation) => {
    await savePassword({ ...confirmation, newPassword });
    showToast("Your new password is saved.");
    // The learner can have left while the request was running.
    if (navigation.isFocused()) navigation.goBack();
  });

  function submitPassword() {
    const error = validateNewPassword(newPassword);
    setFieldError(error);
    if (!error) action.submit();
  }

  return (
    <Screen
      header={<StackHeader title={hasPassword ? "Change password" : "Set a password"} />}
      footer={
        <Button label="Save password" isLoading={action.isPending} onPress={submitPassword} />
      }
    >
      <AppText tone="secondary">
        You’ll stay signed in on this phone. Any other device will need to sign in again.
      </AppText>
      <PasswordField
        label="New password"
        hint="At least 8 characters. A few words together work well."
        autoFocus
        autoComplete="new-password"
        value={newPassword}
        error={fieldError}
        onChangeText={setNewPassword}
        onSubmitEditing={submitPassword}
      />
      {action.isConfirming ? (
        <IdentitySheet action={action} confirmLabel="Confirm and save" />
      ) : (
        action.error && <Notice message={describeError(action.error)} />
      )}
    </Screen>
  );
}
