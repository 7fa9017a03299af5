import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { LookupText } from "@/components/dictionary/LookupText";
import { ListenButtons } from "@/components/speaking/ListenButtons";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { VoiceNote } from "@/components/ui/VoiceNote";
import type { SavedPhrase } from "@/data/operations/phrases";
import { useContentWidth } from "@/hooks/useContentWidth";
import { useHasSubscription } from "@/hooks/useHasSubscription";
import { useSavedPhrases } from "@/hooks/useSavedPhrases";
import { convertCataloguePhrase, removeSavedPhrase, storeSavedPhrase } from "@/stores/phrases";
import { GAP } from "@/theme/tokens";

import { RegisterVariants } from "./RegisterVariants";
import { usePhrasePractice } from "./usePhrasePractice";

const ACTION_SIZE = 52;

type Props = { initialPhrase: SavedPhrase; onClose: () => void };

export function PhraseSheet({ initialPhrase, onClose }: Props) {
  const navigation = useNavigation();
  const lineWidth = useContentWidth();
  const hasSubscription = useHasSubscription();
  const { icon, startPractice } = usePhrasePractice();
  const [selectedPhrase, setSelectedPhrase] = useState(initialPhrase);
  const savedPhrase = useSavedPhrases().data?.find(({ id }) => id === selectedPhrase.id);
  const phrase = savedPhrase ?? selectedPhrase;
  const { line } = phrase;
  const isLocked = phrase.requiresSubscription && !hasSubscription;

  /** The sheet is a modal, which would cover the next screen and any toast. */
  function closeAndRun(action: () => unknown) {
    onClose();
    action();
  }

  const personalActions = (
    <>
      <IconButton
        icon="delete-outline"
        label="Delete phrase"
        variant="tonal"
        tone="error"
        size={ACTION_SIZE}
        onPress={() => closeAndRun(() => removeSavedPhrase(phrase))}
      />
      <IconButton
        icon="pencil-outline"
        label="Edit phrase"
        variant="tonal"
        size={ACTION_SIZE}
        onPress={() =>
          closeAndRun(() => navigation.navigate("PhraseEditor", { savedPhraseId: phrase.id }))
        }
      />
    </>
  );
  const saveAction = (
    <IconButton
      icon={savedPhrase ? "bookmark" : "bookmark-outline"}
      label={savedPhrase ? "Remove from saved" : "Save phrase"}
      variant="tonal"
      size={ACTION_SIZE}
      onPress={() => void (savedPhrase ? removeSavedPhrase(phrase) : storeSavedPhrase(phrase))}
    />
  );
  const footer = (
    <View style={styles.actions}>
      {phrase.phraseId === null ? personalActions : saveAction}
      <Button
        label="Say it"
        icon={icon}
        isDisabled={!line}
        style={styles.practise}
        onPress={() => line && closeAndRun(() => startPractice([line]))}
      />
    </View>
  );

  return (
    <Sheet title="Phrase" isTitleHidden onClose={onClose} footer={footer}>
      <View style={styles.phrase}>
        {line ? (
          <LookupText text={line} size={28} lineWidth={lineWidth} isCentred />
        ) : (
          <AppText variant="title" isCentred>
            {phrase.jp}
          </AppText>
        )}
        <AppText variant="heading" isCentred>
          {phrase.meaning}
        </AppText>
        {phrase.note !== null && (
          <AppText tone="secondary" isCentred>
            {phrase.note}
          </AppText>
        )}
      </View>
      {line && !isLocked && (
        <>
          <ListenButtons audioKey={line.audioKey} />
          <VoiceNote line={line} isCentred />
        </>
      )}
      {isLocked && (
        <Button
          label="Subscribe to listen"
          icon="lock-outline"
          variant="tonal"
          isCompact
          style={styles.unlock}
          onPress={() => closeAndRun(() => navigation.navigate("Paywall", {}))}
        />
      )}
      {!line && (
        <Notice
          tone="neutral"
          icon="cloud-upload-outline"
          message="Audio and speaking practice arrive once this phrase has synced."
        />
      )}
      {initialPhrase.phraseId !== null && (
        <RegisterVariants
          phraseId={initialPhrase.phraseId}
          selectedId={phrase.phraseId}
          onSelect={(variant) => setSelectedPhrase(convertCataloguePhrase(variant))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  phrase: { gap: 6, paddingTop: 4 },
  unlock: { alignSelf: "center" },
  actions: { flexDirection: "row", alignItems: "center", gap: GAP },
  practise: { flex: 1 },
});
