import { DictionaryScreen } from "@/components/dictionary/DictionaryScreen";
import { PhrasebookScreen } from "@/components/phrasebook/PhrasebookScreen";
import { PhraseEditorScreen } from "@/components/phrasebook/PhraseEditorScreen";

export const referenceScreens = {
  Dictionary: DictionaryScreen,
  Phrasebook: PhrasebookScreen,
  PhraseEditor: PhraseEditorScreen,
};
