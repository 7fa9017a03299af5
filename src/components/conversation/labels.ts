import type { SessionOverview } from "@/data/generated";
import { capitaliseText } from "@/utils/text";

export const SCRIPTED_PARTNER_NOTE =
  "Your built-in partner follows a script, so short, everyday replies work best.";

export function describeTurns({ register, turnCount, maxTurnCount }: SessionOverview): string {
  return `${capitaliseText(register)} · ${turnCount} of ${maxTurnCount} turns`;
}

export function countCompletedGoals({ goals }: SessionOverview): number {
  return goals.filter(({ isCompleted }) => isCompleted).length;
}
