import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { getServices } from "@/services/services";
import { MINIMUM_TARGET, RADIUS } from "@/theme/tokens";

import { openLink } from "./openLink";

export function LegalLinks() {
  const { termsUrl, privacyUrl } = getServices();
  const links = [
    { label: "Terms of use", url: termsUrl },
    { label: "Privacy policy", url: privacyUrl },
  ];
  return (
    <View style={styles.links}>
      {links.map(({ label, url }) => (
        <Touchable key={label} role="link" onPress={() => openLink(url)} style={styles.link}>
          <AppText variant="footnote" tone="primary" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: {
    minHeight: MINIMUM_TARGET,
    justifyContent: "center",
    paddingHorizontal: 12,
    borderRadius: RADIUS,
  },
  label: { fontWeight: "600", textDecorationLine: "underline" },
});
