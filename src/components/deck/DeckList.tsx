import { memo, useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { WordRow } from "@/components/drills/WordRow";
import { AppText } from "@/components/ui/AppText";
import type { ReviewCardResponse } from "@/data/generated";
import { useNow } from "@/hooks/useNow";
import { useAppTheme } from "@/theme/theme";
import { LIST_WINDOW_SIZE, RADIUS, SCREEN_MARGIN } from "@/theme/tokens";
import { formatDueTime, isCardDue } from "@/utils/dueCards";

import { CardSheet } from "./CardSheet";

type Props = { cards: ReviewCardResponse[]; footer: ReactElement; onEndReached: () => void };

function formatDueLabel(card: ReviewCardResponse, now: number): string {
  return `Due ${isCardDue(card, now) ? "now" : formatDueTime(card.dueAt, now)}`;
}

type RowProps = { card: ReviewCardResponse; onOpen: (card: ReviewCardResponse) => void };

/** Memoised, because the list renders again at each key press in the search field. */
const CardRow = memo(function CardRow({ card, onOpen }: RowProps) {
  return <WordRow item={card} onPress={() => onOpen(card)} />;
});

export function DeckList({ cards, footer, onEndReached }: Props) {
  const { colors } = useAppTheme();
  const now = useNow();
  const [openCard, setOpenCard] = useState<ReviewCardResponse | null>(null);
  const dueLabels = cards.map((card) => formatDueLabel(card, now));

  // The cards are in due order, so each run of equal labels forms one group under its heading.
  function renderCard({ item, index }: { item: ReviewCardResponse; index: number }) {
    const isFirst = dueLabels[index] !== dueLabels[index - 1];
    const isLast = dueLabels[index] !== dueLabels[index + 1];
    return (
      <>
        {isFirst && (
          <AppText role="heading" variant="overline" tone="secondary" style={styles.heading}>
            {dueLabels[index]}
          </AppText>
        )}
        <View
          style={[
            { backgroundColor: colors.surface },
            isFirst && styles.first,
            isLast && styles.last,
          ]}
        >
          {!isFirst && <Divider bold />}
          <CardRow card={item} onOpen={setOpenCard} />
        </View>
      </>
    );
  }

  return (
    <>
      <FlatList
        data={cards}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={renderCard}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={onEndReached}
        ListFooterComponent={footer}
        contentContainerStyle={styles.list}
      />
      {openCard && (
        <CardSheet
          card={openCard}
          dueLabel={formatDueLabel(openCard, now)}
          onClose={() => setOpenCard(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SCREEN_MARGIN },
  heading: { paddingTop: 14, paddingBottom: 8 },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS, overflow: "hidden" },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS, overflow: "hidden" },
});
