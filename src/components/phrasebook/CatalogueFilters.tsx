import { useQuery } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { unitsQuery } from "@/data/catalogue";
import { zRegister } from "@/data/generated/zod.gen";
import type { PhraseFilters } from "@/data/phrases";
import { formatCount } from "@/utils/text";

import { FilterMenu } from "./FilterMenu";
import { REGISTER_LABELS } from "./registerLabels";

export type Filters = Omit<PhraseFilters, "search">;

const REGISTER_OPTIONS = zRegister.options.map((value) => ({
  value,
  label: REGISTER_LABELS[value].name,
  description: `With ${REGISTER_LABELS[value].audience}`,
}));

type Props = {
  filters: Filters;
  resultCount: number | undefined;
  onChange: (filters: Filters) => void;
};

export function CatalogueFilters({ filters, resultCount, onChange }: Props) {
  const { data: units = [] } = useQuery(unitsQuery);
  return (
    <View style={styles.filters}>
      <FilterMenu
        name="Style"
        options={REGISTER_OPTIONS}
        value={filters.register}
        onChange={(register) => onChange({ ...filters, register })}
      />
      <FilterMenu
        name="Theme"
        options={units.map(({ theme, title }) => ({ value: theme, label: title }))}
        value={filters.theme}
        onChange={(theme) => onChange({ ...filters, theme })}
      />
      {resultCount !== undefined && (
        <AppText variant="footnote" tone="secondary" aria-live="polite" style={styles.count}>
          {formatCount(resultCount, "phrase")}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  count: { flexGrow: 1, textAlign: "right" },
});
