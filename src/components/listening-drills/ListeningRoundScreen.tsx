import type { StaticScreenProps } from "@react-navigation/native";

import type { ListeningDrill } from "@/data/generated";

import { ListeningRound } from "./ListeningRound";

type Props = StaticScreenProps<{ drill: ListeningDrill }>;

export function ListeningRoundScreen({ route }: Props) {
  return <ListeningRound drill={route.params.drill} />;
}
