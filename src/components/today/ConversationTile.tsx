import { useNavigation } from "@react-navigation/native";

import { Tile } from "./Tile";

export function ConversationTile() {
  const navigation = useNavigation();
  return (
    <Tile
      icon="forum"
      title="Conversation"
      detail=""
      onPress={() => navigation.navigate("Tabs", { screen: "Talk" })}
    />
  );
}
