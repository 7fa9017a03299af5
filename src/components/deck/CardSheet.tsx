import { useState } from "react";

import { WordDetails } from "@/components/drills/WordDetails";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import type { ReviewCardResponse } from "@/data/generated";
import { removeDeckCard } from "@/stores/deck";
import { showToast } from "@/stores/toast";
import { formatCount } from "@/utils/text";

type Props = { card: ReviewCardResponse; dueLabel: string; onClose: () => void };

export function CardSheet({ card, dueLabel, onClose }: Props) {
  // The question is asked in this sheet, because iOS cannot present one modal as another closes.
  const [isConfirming, setIsConfirming] = useState(false);

  function removeCard() {
    void removeDeckCard(card.id);
    showToast(`Removed ${card.word} from your deck.`);
    onClose();
  }

  const footer = isConfirming ? (
    <>
      <AppText role="alert" isCentred>
        Remove this word and its review history?
      </AppText>
      <Button label="Remove" tone="error" onPress={removeCard} />
      <Button label="Keep it" variant="tonal" onPress={() => setIsConfirming(false)} />
    </>
  ) : (
    <Button
      label="Remove from deck"
      icon="delete-outline"
      variant="tonal"
      tone="error"
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Sheet title={card.word} isTitleHidden onClose={onClose} footer={footer}>
      <AppText variant="overline" tone="secondary" isCentred>
        {card.reps === 0 ? dueLabel : `${dueLabel} · ${formatCount(card.reps, "review")}`}
      </AppText>
      <WordDetails item={card} />
    </Sheet>
  );
}
