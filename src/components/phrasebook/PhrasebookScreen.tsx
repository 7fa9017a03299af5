import { CommonActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { Keyboard } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StackHeader } from "@/components/ui/StackHeader";
import type { SavedPhrase } from "@/data/operations/phrases";
import { useSavedPhrases } from "@/hooks/useSavedPhrases";
import { useSearchText } from "@/hooks/useSearchText";
import { useIsOnline } from "@/stores/connection";

import { CatalogueList } from "./CatalogueList";
import { PhraseSheet } from "./PhraseSheet";
import { SavedList } from "./SavedList";

type Tab = "all" | "saved";
type Props = StaticScreenProps<{ tab?: Tab } | undefined>;

export function PhrasebookScreen({ route }: Props) {
  const navigation = useNavigation();
  const [defaultTab] = useState<Tab>(useIsOnline() ? "all" : "saved");
  const { search, fieldProps } = useSearchText();
  const [openPhrase, setOpenPhrase] = useState<SavedPhrase | null>(null);
  const savedCount = useSavedPhrases({ isRefreshed: true }).data?.length;
  const tab = route.params?.tab ?? defaultTab;
  const List = tab === "all" ? CatalogueList : SavedList;

  const openSheet = useCallback((phrase: SavedPhrase) => {
    Keyboard.dismiss();
    setOpenPhrase(phrase);
  }, []);

  function addPhrase() {
    // An earlier search would hide the new phrase.
    fieldProps.onChangeText("");
    navigation.navigate("PhraseEditor", {});
  }

  const listHeader = (
    <>
      <SegmentedControl<Tab>
        label="Phrases to show"
        options={[
          { value: "all", label: "All phrases" },
          { value: "saved", label: savedCount ? `Saved · ${savedCount}` : "Saved" },
        ]}
        value={tab}
        onChange={(chosenTab) => navigation.dispatch(CommonActions.setParams({ tab: chosenTab }))}
      />
      <SearchField label="Search phrases" placeholder="駅, eki or station" {...fieldProps} />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title="Phrasebook"
          action={
            <IconButton icon="plus" label="Add a phrase" tone="primary" onPress={addPhrase} />
          }
        />
      }
    >
      <List search={search} header={listHeader} onOpen={openSheet} />
      {openPhrase && <PhraseSheet initialPhrase={openPhrase} onClose={() => setOpenPhrase(null)} />}
    </Screen>
  );
}
