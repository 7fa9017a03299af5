import { useNavigation } from "@react-navigation/native";

import { useDueAudioPrefetch } from "@/hooks/useDueAudioPrefetch";
import { useDueCards } from "@/hooks/useDueCards";

import { Tile } from "./Tile";

export function ReviewTile() {
  const navigation = useNavigation();
  const due = useDueCards().data;
  useDueAudioPrefetch(due?.dueCards);

  function openReview() {
    if (due?.dueCount) navigation.navigate("Drills", {});
    else navigation.navigate("Tabs", { screen: "Study" });
  }

  const detail = due ? `${due.dueCount} due` : "Your words";
  return <Tile icon="cards" title="Review" detail={detail} onPress={openReview} />;
}
