import { StyleSheet, View } from "react-native";

import { openLink } from "@/components/paywall/openLink";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";
import { MANAGE_SUBSCRIPTION_URL } from "@/data/billing";
import { describeError } from "@/data/errors";
import { eraseAccount } from "@/stores/account";
import { useSessionStore } from "@/stores/session";
import { showToast } from "@/stores/toast";

import { ExportRow } from "./ExportRow";
import { IdentitySheet } from "./IdentitySheet";
import { useConfirmedAction } from "./useConfirmedAction";

export function DeleteAccountScreen() {
  const email = useSessionStore((state) => state.account?.email);
  const action = useConfirmedAction(async (confirmation) => {
    await eraseAccount(confirmation);
    showToast("Your account has been deleted.");
  });
  const footer = (
    <>
      {action.error && !action.isConfirming && <Notice message={describeError(action.error)} />}
      <Button
        label="Delete my account"
        tone="error"
        isLoading={action.isPending}
        onPress={() => action.submit()}
      />
    </>
  );

  return (
    <Screen header={<StackHeader />} footer={footer}>
      <View style={styles.hero}>
        <IconBadge name="account-remove-outline" tone="error" size={72} />
        <AppText role="heading" variant="title" isCentred>
          Delete your account?
        </AppText>
        <AppText tone="secondary" isCentred>
          Your progress, recordings and phrases are erased for good, with anything waiting to sync.
          Store billing goes on until you cancel it.
        </AppText>
        <AppText variant="label" isCentred style={styles.email}>
          {email}
        </AppText>
      </View>
      <Section title="Before you go">
        <ListGroup>
          <ListRow
            leading={<IconBadge name="credit-card-outline" tone="warning" />}
            title="Cancel any subscription"
            description="Opens the App Store. If you keep it, Restore moves it to a new account."
            onPress={() => openLink(MANAGE_SUBSCRIPTION_URL)}
          />
          <ExportRow />
        </ListGroup>
      </Section>
      {action.isConfirming && (
        <IdentitySheet action={action} confirmLabel="Delete for good" tone="error" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: 8 },
  email: { alignSelf: "stretch" },
});
