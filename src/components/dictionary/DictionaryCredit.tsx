import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { GAP } from "@/theme/tokens";

/** The EDRDG licence requires this wherever its data is shown. */
export function DictionaryCredit() {
  return (
    <AppText variant="footnote" tone="secondary" isCentred style={styles.credit}>
      From JMdict and KANJIDIC2, © the Electronic Dictionary Research and Development Group (EDRDG),
      CC BY-SA 4.0.
    </AppText>
  );
}

const styles = StyleSheet.create({
  credit: { paddingTop: GAP },
});
