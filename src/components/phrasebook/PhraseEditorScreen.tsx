import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useEffect, useState } from "react";

import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { TextField } from "@/components/ui/TextField";
import { useSavedPhrases } from "@/hooks/useSavedPhrases";
import { useIsOnline } from "@/stores/connection";

import { convertTypedJapanese } from "./phraseForm";
import { usePhraseEditor } from "./usePhraseEditor";

const JAPANESE_INPUT = { isJapanese: true, autoCapitalize: "none", autoCorrect: false } as const;

type Props = StaticScreenProps<{ savedPhraseId?: string }>;

function previewKana(text: string): string | undefined {
  const kana = convertTypedJapanese(text);
  return kana === text.trim() ? undefined : kana;
}

export function PhraseEditorScreen({ route }: Props) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const original = useSavedPhrases().data?.find(({ id }) => id === route.params.savedPhraseId);
  const { getFieldProps, saveDraft, status, hasChanges } = usePhraseEditor(original);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const [jpField, readingField] = [getFieldProps("jp"), getFieldProps("reading")];
  const readingHint = isOnline
    ? "Filled in for you. Change it if it’s not how you say it."
    : "Leave it empty and we’ll fill it in when you’re back online.";

  usePreventRemove(hasChanges && status !== "saved", ({ data }) => setExitAction(data.action));
  useEffect(() => {
    if (status === "saved") navigation.dispatch(StackActions.popTo("Phrasebook", { tab: "saved" }));
  }, [navigation, status]);

  return (
    <Screen
      header={<StackHeader title={original ? "Edit phrase" : "New phrase"} exit="close" />}
      footer={
        <Button label="Save" isLoading={status !== "editing"} onPress={() => void saveDraft()} />
      }
    >
      <TextField
        label="Japanese"
        placeholder="Japanese or romaji"
        autoFocus={!original}
        multiline
        hint={previewKana(jpField.value)}
        {...JAPANESE_INPUT}
        {...jpField}
      />
      <TextField
        label="Reading"
        multiline
        hint={previewKana(readingField.value) ?? readingHint}
        {...JAPANESE_INPUT}
        {...readingField}
      />
      <TextField label="Meaning" multiline {...getFieldProps("meaning")} />
      <TextField
        label="Note (optional)"
        placeholder="Where you heard it, or when to use it"
        isJapanese
        multiline
        {...getFieldProps("note")}
      />
      {exitAction && (
        <ConfirmSheet
          title="Discard your changes?"
          message="This phrase hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(exitAction)}
          onCancel={() => setExitAction(null)}
        />
      )}
    </Screen>
  );
}
