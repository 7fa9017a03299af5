import { useQuery } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { JapaneseText } from "@/components/ui/JapaneseText";
import { Skeleton } from "@/components/ui/Skeleton";
import { Touchable } from "@/components/ui/Touchable";
import type { CataloguePhrase } from "@/data/generated";
import { createVariantsQuery } from "@/data/phrases";
import { useAppTheme } from "@/theme/theme";
import { GAP, RADIUS } from "@/theme/tokens";

import { REGISTER_LABELS } from "./registerLabels";

type Props = {
  /** Any one of the variants. */
  phraseId: string;
  selectedId: string | null;
  onSelect: (phrase: CataloguePhrase) => void;
};

/** The same thing said in each register, as a choice of which one the sheet shows. */
export function RegisterVariants({ phraseId, selectedId, onSelect }: Props) {
  const { colors } = useAppTheme();
  const { data: variants, isPaused, isFetching, refetch } = useQuery(createVariantsQuery(phraseId));
  if (isPaused && !variants) {
    return (
      <AppText variant="caption" tone="secondary" isCentred>
        Connect to see how it’s said to other people.
      </AppText>
    );
  }
  if (isFetching && !variants) return <Skeleton heights={[72, 72]} />;
  if (!variants) {
    return (
      <Button
        label="Retry loading the other registers"
        variant="text"
        onPress={() => void refetch()}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Who you’re talking to" style={styles.variants}>
      {variants.map((variant) => {
        const { name, audience } = REGISTER_LABELS[variant.register];
        const isSelected = variant.id === selectedId;
        return (
          <Touchable
            key={variant.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(variant)}
            style={[
              styles.variant,
              {
                backgroundColor: isSelected ? colors.surface : colors.background,
                borderColor: isSelected ? colors.primary : colors.background,
              },
            ]}
          >
            <AppText variant="caption" tone="secondary">
              <AppText variant="label" tone={isSelected ? "primary" : "default"}>
                {name}
              </AppText>
              {` · ${audience}`}
            </AppText>
            <JapaneseText text={variant.line} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  variants: { gap: 8 },
  variant: {
    gap: 2,
    paddingHorizontal: GAP,
    paddingVertical: 8,
    borderWidth: 2,
    borderRadius: RADIUS,
  },
});
