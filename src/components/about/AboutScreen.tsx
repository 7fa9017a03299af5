import Constants from "expo-constants";
import { StyleSheet, View } from "react-native";

import { LegalLinks } from "@/components/paywall/LegalLinks";
import { openLink } from "@/components/paywall/openLink";
import { AppText } from "@/components/ui/AppText";
import { BrandMark } from "@/components/ui/BrandMark";
import { Card } from "@/components/ui/Card";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";

import { CREDIT_GROUPS, LICENCE_URLS } from "./credits";

const INTRODUCTIONS = [
  {
    title: "はなせば: “if you speak”",
    text: "Hanaseba teaches the Japanese that people really say, and tells you which sound to fix. Its lessons were written by an AI model, and most of its voices are synthetic. Feedback is automatic, so now and then it can be wrong.",
  },
  {
    title: "Your voice is yours",
    text: "Your recordings are used to give you feedback, and only your account can play them. There are no ads and no tracking. In Settings you can export your records, or delete your recordings or your account.",
  },
];

export function AboutScreen() {
  return (
    <Screen header={<StackHeader title="About" />}>
      <View style={styles.brand}>
        <BrandMark />
        <AppText variant="display">Hanaseba</AppText>
        <AppText variant="caption" tone="secondary">
          Version {Constants.expoConfig?.version}
        </AppText>
      </View>
      {INTRODUCTIONS.map(({ title, text }) => (
        <Card key={title} style={styles.introduction}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText tone="secondary">{text}</AppText>
        </Card>
      ))}
      <LegalLinks />
      <AppText tone="secondary">
        Hanaseba is built on work that others shared. Tap a credit to read its licence.
      </AppText>
      {CREDIT_GROUPS.map(({ title, credits }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {credits.map(({ name, creator, licence }) => (
              <ListRow
                key={name}
                title={name}
                description={`${creator}\n${licence}`}
                onPress={() => openLink(LICENCE_URLS[licence])}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", paddingVertical: 12 },
  introduction: { gap: 4 },
});
