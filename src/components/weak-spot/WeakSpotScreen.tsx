import type { StaticScreenProps } from "@react-navigation/native";

import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

type Props = StaticScreenProps<{ issueCode?: string }>;

export function WeakSpotScreen(_props: Props) {
  return <Screen header={<StackHeader title="WeakSpot" />}>{null}</Screen>;
}
