import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

type Props = { title: string; children: ReactNode };

/** A titled group of a screen or sheet. */
export function Section({ title, children }: Props) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" tone="secondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingTop: 8 },
});
