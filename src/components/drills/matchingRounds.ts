import { areInterchangeable, type DrillItem } from "./drillItems";

const PAIRS_PER_ROUND = 5;
const MINIMUM_PAIRS = 2;

function selectRound(candidates: readonly DrillItem[]): DrillItem[] {
  const round: DrillItem[] = [];
  for (const candidate of candidates) {
    if (round.length === PAIRS_PER_ROUND) break;
    if (!round.some((item) => areInterchangeable(item, candidate))) round.push(candidate);
  }
  return round;
}

/** Splits `items` into rounds. A short round is filled with items from earlier rounds. */
export function buildMatchingRounds(items: readonly DrillItem[]): DrillItem[][] {
  const rounds: DrillItem[][] = [];
  let remainingItems = items;
  while (remainingItems.length > 0) {
    const round = selectRound([...remainingItems, ...items]);
    remainingItems = remainingItems.filter((item) => !round.includes(item));
    if (round.length >= MINIMUM_PAIRS) rounds.push(round);
  }
  return rounds;
}

export function canMatchItems(items: readonly DrillItem[]): boolean {
  return items.some((first) => items.some((second) => !areInterchangeable(first, second)));
}
