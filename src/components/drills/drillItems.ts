import type { KanjiResponse, NextIntervals, Passage, ReviewCardResponse } from "@/data/generated";

/** What a lesson's vocabulary item and a card of the deck have in common. */
export type DrillItem = Pick<
  ReviewCardResponse,
  "id" | "lessonId" | "word" | "reading" | "meanings" | "line" | "pitch" | "example"
> & {
  /** Only a card of the deck has a schedule. */
  nextIntervals?: NextIntervals;
};

export type DrillSource = {
  items: DrillItem[];
  kanji: KanjiResponse[];
  /** Null when the items are the due cards. */
  lesson: { id: string; title: string; passage: Passage } | null;
};

export type DrillResult = { correctCount: number; totalCount: number; missedItems: DrillItem[] };

export type DrillProps = {
  source: DrillSource;
  onFinish: (result: DrillResult) => void;
};

export function formatMeanings({ meanings }: Pick<DrillItem, "meanings">): string {
  return meanings.join("; ");
}

/** Scores a drill in which each item counts once, however often it was missed. */
export function scoreItems(items: DrillItem[], missedIds: readonly string[]): DrillResult {
  const missedItems = items.filter(({ id }) => missedIds.includes(id));
  return { correctCount: items.length - missedItems.length, totalCount: items.length, missedItems };
}

/** Drops notes in brackets and a leading "to" or article, which rarely tell two senses apart. */
function listSenses(item: DrillItem): string[] {
  return formatMeanings(item)
    .toLowerCase()
    .replace(/\([^)]*\)|[.!?]/g, "")
    .split(/[;,/]/)
    .map((sense) => sense.trim().replace(/^(to|an?|the) /, ""))
    .filter((sense) => sense !== "");
}

/** Whether one item's meaning could be a right answer for the other's word, in any script. */
export function areInterchangeable(first: DrillItem, second: DrillItem): boolean {
  if (first.word === second.word || first.reading === second.reading) return true;
  const senses = listSenses(first);
  return listSenses(second).some((sense) => senses.includes(sense));
}
