import type { IconName } from "@/components/ui/Icon";
import type { UnitColour } from "@/theme/tokens";

import { createBlank } from "./blanks";
import type { DrillItem } from "./drillItems";
import { canMatchItems } from "./matchingRounds";
import { MINIMUM_READING_ITEMS } from "./readingQuestions";

export type DrillMode = "flashcards" | "matching" | "reading" | "fillIn";

type ModeDefinition = {
  title: string;
  description: string;
  icon: IconName;
  colour: UnitColour;
  isAvailable: (items: DrillItem[]) => boolean;
};

export const DRILL_MODES: Record<DrillMode, ModeDefinition> = {
  flashcards: {
    title: "Flashcards",
    description: "Recall each word",
    icon: "cards-outline",
    colour: "indigo",
    isAvailable: (items) => items.length > 0,
  },
  matching: {
    title: "Matching",
    description: "Find the pairs",
    icon: "puzzle-outline",
    colour: "green",
    isAvailable: canMatchItems,
  },
  reading: {
    title: "Reading",
    description: "Read, then answer",
    icon: "book-open-page-variant-outline",
    colour: "gold",
    isAvailable: (items) => items.length >= MINIMUM_READING_ITEMS,
  },
  fillIn: {
    title: "Fill in the blank",
    description: "Type the word",
    icon: "form-textbox",
    colour: "plum",
    isAvailable: (items) => items.some((item) => createBlank(item) !== null),
  },
};

export function listAvailableModes(items: DrillItem[]): DrillMode[] {
  const modes = Object.keys(DRILL_MODES) as DrillMode[];
  return modes.filter((mode) => DRILL_MODES[mode].isAvailable(items));
}
