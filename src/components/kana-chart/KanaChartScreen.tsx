import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StackHeader } from "@/components/ui/StackHeader";
import type { KanaChart } from "@/data/generated";
import { kanaChartQuery } from "@/data/listening";

import { KanaTile, type Syllabary } from "./KanaTile";
import { SpellingNotes } from "./SpellingNotes";

const SYLLABARY_OPTIONS = [
  { value: "hiragana", label: "あ Hiragana" },
  { value: "katakana", label: "ア Katakana" },
] as const;

const INTRODUCTIONS = {
  hiragana: "For everyday words and endings. Tap one to hear it.",
  katakana: "For borrowed words and foreign names. Tap one to hear it.",
};

export function KanaChartScreen() {
  const query = useQuery(kanaChartQuery);
  const [syllabary, setSyllabary] = useState<Syllabary>("hiragana");
  const header = (
    <>
      <StackHeader title="Kana chart" />
      <View style={styles.control}>
        <SegmentedControl
          label="Script"
          options={SYLLABARY_OPTIONS}
          value={syllabary}
          onChange={setSyllabary}
        />
      </View>
    </>
  );
  return (
    <Screen header={header}>
      <QueryView query={query} skeletonHeights={[20, 70, 70, 70, 70, 70]}>
        {(chart) => <KanaGrid chart={chart} syllabary={syllabary} />}
      </QueryView>
    </Screen>
  );
}

type GridProps = { chart: KanaChart; syllabary: Syllabary };

function KanaGrid({ chart: { sections }, syllabary }: GridProps) {
  const isSynthetic = sections.some(({ rows }) => rows.flat().some((cell) => cell?.isSynthetic));
  return (
    <>
      <AppText variant="caption" tone="secondary" isCentred>
        {INTRODUCTIONS[syllabary]}
      </AppText>
      {sections.map(({ title, rows }) => (
        <Section key={title} title={title}>
          {rows.map((row, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {row.map((cell, columnIndex) => (
                <View key={columnIndex} style={styles.cell}>
                  {cell && <KanaTile cell={cell} syllabary={syllabary} />}
                </View>
              ))}
            </View>
          ))}
        </Section>
      ))}
      <SpellingNotes syllabary={syllabary} />
      {isSynthetic && (
        <AppText variant="footnote" tone="secondary" isCentred>
          Synthetic voice
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: "center", paddingBottom: 8 },
  row: { flexDirection: "row", gap: 8 },
  cell: { flex: 1 },
});
