import type { StaticScreenProps } from "@react-navigation/native";

import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

type Props = StaticScreenProps<{ unitId: string }>;

export function HandsFreeScreen(_props: Props) {
  return <Screen header={<StackHeader title="HandsFree" />}>{null}</Screen>;
}
