import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { QueryView } from "@/components/ui/QueryView";
import { Sheet } from "@/components/ui/Sheet";
import { createEntryQuery } from "@/data/dictionary";

import { AddToDeckButton } from "./AddToDeckButton";
import { DictionaryCredit } from "./DictionaryCredit";
import { EntryDetails } from "./EntryDetails";
import { OFFLINE_MESSAGE } from "./NoMatches";

export const ENTRY_SKELETON_HEIGHTS = [88, 92, 72, 96];

type Props = {
  title: string;
  /** While it is undefined, the sheet shows only `children`. */
  entryId: number | undefined;
  onClose: () => void;
  /** Shown above the entry. */
  children?: ReactNode;
};

export function EntrySheet({ title, entryId, onClose, children }: Props) {
  const query = useQuery(createEntryQuery(entryId));
  return (
    <Sheet
      title={title}
      isTitleHidden
      onClose={onClose}
      footer={query.data && <AddToDeckButton entry={query.data} />}
    >
      {children}
      {entryId !== undefined && (
        <QueryView
          query={query}
          skeletonHeights={ENTRY_SKELETON_HEIGHTS}
          offlineMessage={OFFLINE_MESSAGE}
        >
          {(entry) => (
            <>
              <EntryDetails key={entry.id} entry={entry} />
              <DictionaryCredit />
            </>
          )}
        </QueryView>
      )}
    </Sheet>
  );
}
