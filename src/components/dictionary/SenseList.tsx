import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import type { Sense } from "@/data/generated";
import { capitaliseText, formatCount } from "@/utils/text";

/** 掛ける has 25 senses, which would push its kanji out of reach. */
const INITIAL_SENSE_COUNT = 3;

type Props = { senses: Sense[] };

export function SenseList({ senses }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownSenses = isExpanded ? senses : senses.slice(0, INITIAL_SENSE_COUNT);
  const hiddenCount = senses.length - shownSenses.length;
  const grammarLabels = senses.map(({ partsOfSpeech }) => partsOfSpeech.join(" · "));
  return (
    <>
      {shownSenses.map(({ glosses, notes }, index) => (
        <View key={index} style={styles.sense}>
          {grammarLabels[index] !== grammarLabels[index - 1] && (
            <AppText variant="label" tone="primary">
              {capitaliseText(grammarLabels[index]!)}
            </AppText>
          )}
          <View style={styles.row}>
            {senses.length > 1 && (
              <AppText tone="secondary" style={styles.number}>
                {index + 1}
              </AppText>
            )}
            <View style={styles.text}>
              <AppText variant={index === 0 ? "heading" : "body"}>{glosses.join("; ")}</AppText>
              {notes.length > 0 && (
                <AppText variant="caption" tone="secondary">
                  {notes.join(" · ")}
                </AppText>
              )}
            </View>
          </View>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, "more meaning")}`}
          variant="text"
          icon="chevron-down"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sense: { gap: 4 },
  row: { flexDirection: "row", alignItems: "baseline", gap: 6 },
  number: { minWidth: 18 },
  text: { flex: 1 },
});
