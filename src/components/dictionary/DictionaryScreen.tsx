import type { StaticScreenProps } from "@react-navigation/native";

import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

type Props = StaticScreenProps<{ query?: string }>;

export function DictionaryScreen(_props: Props) {
  return <Screen header={<StackHeader title="Dictionary" />}>{null}</Screen>;
}
