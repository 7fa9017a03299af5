import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { QueryView } from "@/components/ui/QueryView";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { createLookupQuery } from "@/data/dictionary";
import type { DictionaryMatch, TextWord } from "@/data/generated";

import { ENTRY_SKELETON_HEIGHTS, EntrySheet } from "./EntrySheet";
import { NoMatches, OFFLINE_MESSAGE } from "./NoMatches";

const MAXIMUM_CHOICE_COUNT = 3;

type Props = { word: TextWord; onClose: () => void };

/** The best match and its common homophones, each labelled by its first gloss. */
function listChoices(matches: DictionaryMatch[]) {
  const choices = matches
    .filter(({ isCommon }, index) => isCommon || index === 0)
    .map(({ id, word, summary }) => ({ value: id, label: `${word} ${summary.split(/[,;(]/)[0]}` }));
  return choices
    .filter(({ label }, index) => choices.findIndex((choice) => choice.label === label) === index)
    .slice(0, MAXIMUM_CHOICE_COUNT);
}

export function LookupSheet({ word, onClose }: Props) {
  const query = useQuery(createLookupQuery(word));
  const [chosenId, setChosenId] = useState<number>();
  const choices = listChoices(query.data?.matches ?? []);
  const entryId = chosenId ?? choices[0]?.value;
  return (
    <EntrySheet title={`Dictionary: ${word.lemma}`} entryId={entryId} onClose={onClose}>
      <QueryView
        query={query}
        skeletonHeights={ENTRY_SKELETON_HEIGHTS}
        offlineMessage={OFFLINE_MESSAGE}
      >
        {({ isImported }) => (
          <>
            {choices.length === 0 && (
              <NoMatches
                isImported={isImported}
                message={`${word.lemma} isn’t in the dictionary. It may be a name.`}
              />
            )}
            {choices.length > 1 && (
              <SegmentedControl
                label="Possible words"
                options={choices}
                value={entryId}
                onChange={setChosenId}
              />
            )}
          </>
        )}
      </QueryView>
    </EntrySheet>
  );
}
