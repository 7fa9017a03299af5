import { memo } from "react";

import { IconButton } from "@/components/ui/IconButton";
import type { CataloguePhrase } from "@/data/generated";
import type { SavedPhrase } from "@/data/operations/phrases";
import { convertCataloguePhrase, removeSavedPhrase, storeSavedPhrase } from "@/stores/phrases";

import { PhraseRow } from "./PhraseRow";
import { REGISTER_LABELS } from "./registerLabels";

type Props = {
  phrase: CataloguePhrase;
  savedPhrase: SavedPhrase | undefined;
  hasSubscription: boolean;
  onOpen: (phrase: SavedPhrase) => void;
};

/** Memoised, because the list renders again at each key press in the search field. */
export const CatalogueRow = memo(function CatalogueRow({
  phrase,
  savedPhrase,
  hasSubscription,
  onOpen,
}: Props) {
  return (
    <PhraseRow
      phrase={phrase}
      tag={REGISTER_LABELS[phrase.register].name}
      isLocked={phrase.requiresSubscription && !hasSubscription}
      onPress={() => onOpen(convertCataloguePhrase(phrase))}
      trailing={
        <IconButton
          icon={savedPhrase ? "bookmark" : "bookmark-outline"}
          label={savedPhrase ? `Remove ${phrase.jp} from saved` : `Save ${phrase.jp}`}
          tone={savedPhrase ? "primary" : "neutral"}
          onPress={() =>
            void (savedPhrase
              ? removeSavedPhrase(savedPhrase)
              : storeSavedPhrase(convertCataloguePhrase(phrase)))
          }
        />
      }
    />
  );
});
