import { DictionaryScreen } from "@/components/dictionary/DictionaryScreen";
import { PhrasebookScreen } from "@/components/phrasebook/PhrasebookScreen";

export const referenceScreens = {
  Dictionary: DictionaryScreen,
  Phrasebook: PhrasebookScreen,
};
