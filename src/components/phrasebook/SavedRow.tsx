import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { IconButton } from "@/components/ui/IconButton";
import type { SavedPhrase } from "@/data/operations/phrases";
import { removeSavedPhrase } from "@/stores/phrases";

import { PhraseRow } from "./PhraseRow";

type Props = {
  phrase: SavedPhrase;
  hasSubscription: boolean;
  onOpen: (phrase: SavedPhrase) => void;
};

/** Memoised, because the list renders again at each key press in the search field. */
export const SavedRow = memo(function SavedRow({ phrase, hasSubscription, onOpen }: Props) {
  const navigation = useNavigation();
  const action =
    phrase.phraseId === null ? (
      <IconButton
        icon="pencil-outline"
        label={`Edit ${phrase.jp}`}
        onPress={() => navigation.navigate("PhraseEditor", { savedPhraseId: phrase.id })}
      />
    ) : (
      <IconButton
        icon="bookmark"
        tone="primary"
        label={`Remove ${phrase.jp} from saved`}
        onPress={() => void removeSavedPhrase(phrase)}
      />
    );
  return (
    <PhraseRow
      phrase={phrase}
      tag={phrase.line ? undefined : "Waiting to sync"}
      isLocked={phrase.requiresSubscription && !hasSubscription}
      trailing={action}
      onPress={() => onOpen(phrase)}
    />
  );
});
