import { DeckScreen } from "@/components/deck/DeckScreen";
import { DrillsScreen } from "@/components/drills/DrillsScreen";

export const drillScreens = {
  Deck: DeckScreen,
  Drills: DrillsScreen,
};
