import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { hasStatus } from "@/data/errors";
import { previewReading } from "@/data/generated";
import type { SavedPhrase } from "@/data/operations/phrases";
import { createReadingQuery } from "@/data/phrases";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useIsOnline } from "@/stores/connection";
import { buildPersonalPhrase, storeSavedPhrase } from "@/stores/phrases";

import {
  convertTypedJapanese,
  isJapanesePhrase,
  validateDraft,
  type DraftErrors,
  type PhraseDraft,
} from "./phraseForm";

/** Without an answer the phrase is queued anyway, and the outbox reports a later refusal. */
async function checkReading({ jp, reading }: PhraseDraft): Promise<DraftErrors> {
  try {
    await previewReading({ body: { jp, reading } });
    return {};
  } catch (error) {
    return hasStatus(error, 422) ? { reading: error.message } : {};
  }
}

export function usePhraseEditor(original: SavedPhrase | undefined) {
  const isOnline = useIsOnline();
  const [edits, setEdits] = useState<Partial<PhraseDraft>>({});
  const [errors, setErrors] = useState<DraftErrors>({});
  const [status, setStatus] = useState<"editing" | "saving" | "saved">("editing");

  const typedJp = edits.jp ?? original?.jp ?? "";
  const jp = convertTypedJapanese(typedJp);
  // The reading follows the Japanese until the learner writes one.
  const ownReading = edits.reading ?? (jp === original?.jp ? original.reading : undefined);
  const debouncedJp = useDebouncedValue(jp);
  const suggestion = useQuery({
    ...createReadingQuery(debouncedJp),
    enabled: ownReading === undefined && isJapanesePhrase(debouncedJp),
  });
  const values: PhraseDraft = {
    jp: typedJp,
    reading: ownReading ?? suggestion.data?.reading ?? "",
    meaning: edits.meaning ?? original?.meaning ?? "",
    note: edits.note ?? original?.note ?? "",
  };

  function getFieldProps(field: keyof PhraseDraft) {
    function onChangeText(text: string) {
      setEdits((current) => ({ ...current, [field]: text }));
      setErrors((current) => ({ ...current, [field]: undefined }));
    }
    return { value: values[field], error: errors[field], onChangeText };
  }

  async function saveDraft() {
    const draft = {
      jp,
      reading: convertTypedJapanese(ownReading ?? ""),
      meaning: values.meaning.trim(),
      note: values.note.trim(),
    };
    setStatus("saving");
    let foundErrors = validateDraft({ ...draft, reading: edits.reading ?? "" });
    const needsServerCheck = isOnline && Boolean(edits.reading);
    if (Object.keys(foundErrors).length === 0 && needsServerCheck) {
      foundErrors = await checkReading(draft);
    }
    setErrors(foundErrors);
    if (Object.keys(foundErrors).length > 0) return setStatus("editing");
    const phrase = buildPersonalPhrase({ ...draft, note: draft.note || null });
    const isSameSpeech = original?.jp === draft.jp && original.reading === draft.reading;
    void storeSavedPhrase({
      ...phrase,
      id: original?.id ?? phrase.id,
      createdAt: original?.createdAt ?? phrase.createdAt,
      line: isSameSpeech && original.line ? { ...original.line, meaning: draft.meaning } : null,
    });
    setStatus("saved");
  }

  const hasChanges = Object.entries(edits).some(
    ([field, text]) => text !== (original?.[field as keyof PhraseDraft] ?? ""),
  );
  return { getFieldProps, saveDraft, status, hasChanges };
}
