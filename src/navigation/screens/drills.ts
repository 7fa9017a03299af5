import { DeckScreen } from "@/components/deck/DeckScreen";
import { DrillScreen } from "@/components/drills/DrillScreen";
import { DrillsScreen } from "@/components/drills/DrillsScreen";
import { LessonWordsScreen } from "@/components/study/LessonWordsScreen";

export const drillScreens = {
  Deck: DeckScreen,
  Drill: DrillScreen,
  Drills: DrillsScreen,
  LessonWords: LessonWordsScreen,
};
