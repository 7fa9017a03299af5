import type { StaticScreenProps } from "@react-navigation/native";

import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

type Props = StaticScreenProps<undefined>;

export function StorageScreen(_props: Props) {
  return <Screen header={<StackHeader title="Storage" />}>{null}</Screen>;
}
