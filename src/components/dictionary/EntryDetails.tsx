import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Section } from "@/components/ui/Section";
import type { DictionaryEntryResponse, Form, WordForm } from "@/data/generated";
import { GAP } from "@/theme/tokens";
import { capitaliseText } from "@/utils/text";

import { EntryHeadword } from "./EntryHeadword";
import { KanjiCard } from "./KanjiCard";
import { SenseList } from "./SenseList";

const FORM_LABELS: Partial<Record<Form, string>> = {
  te: "て-form",
  desiderative: "Want to",
  volitional: "Let’s",
};

type Props = { entry: DictionaryEntryResponse };

function formatWordForm({ word, reading }: WordForm, mainReading: string): string {
  return word === reading || reading === mainReading ? word : `${word}（${reading}）`;
}

export function EntryDetails({ entry }: Props) {
  const { senses, kanji, conjugations, otherForms } = entry;
  return (
    <>
      <EntryHeadword entry={entry} />
      <SenseList senses={senses} />
      {kanji.length > 0 && (
        <Section title="Kanji">
          {kanji.map((item) => (
            <KanjiCard key={item.character} kanji={item} />
          ))}
        </Section>
      )}
      {conjugations.length > 0 && (
        <Section title="In speech">
          {conjugations.map(({ form, text }) => (
            <View key={form} accessible style={styles.conjugation}>
              <AppText tone="secondary">
                {FORM_LABELS[form] ?? capitaliseText(form.replace("_", " "))}
              </AppText>
              <AppText variant="heading">{text}</AppText>
            </View>
          ))}
        </Section>
      )}
      {otherForms.length > 0 && (
        <Section title="Other spellings and readings">
          <AppText variant="heading">
            {otherForms.map((form) => formatWordForm(form, entry.reading)).join("、")}
          </AppText>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  conjugation: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: GAP,
  },
});
