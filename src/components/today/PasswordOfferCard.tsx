import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { dismissPasswordOffer, useSessionStore } from "@/stores/session";

export function PasswordOfferCard() {
  const navigation = useNavigation();
  const isPending = useSessionStore((state) => state.isPasswordOfferPending);
  if (!isPending) return null;
  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          Choose a new password?
        </AppText>
        <AppText variant="caption" tone="secondary">
          Your code showed that this address is yours, so we cleared the old password. You can also
          keep signing in with codes.
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label="Set a password"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate("Password")}
        />
        <Button label="Not now" variant="text" isCompact onPress={dismissPasswordOffer} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
});
