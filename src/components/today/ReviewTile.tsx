import { useNavigation } from "@react-navigation/native";

import { Tile } from "./Tile";

export function ReviewTile() {
  const navigation = useNavigation();
  return (
    <Tile
      icon="cards"
      title="Review"
      detail=""
      onPress={() => navigation.navigate("Tabs", { screen: "Study" })}
    />
  );
}
