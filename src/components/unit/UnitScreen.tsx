import type { StaticScreenProps } from "@react-navigation/native";

import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

type Props = StaticScreenProps<{ unitId: string }>;

export function UnitScreen(_props: Props) {
  return <Screen header={<StackHeader title="Unit" />}>{null}</Screen>;
}
