import type { StaticScreenProps } from "@react-navigation/native";

import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

type Props = StaticScreenProps<{ lessonId?: string }>;

export function DrillsScreen(_props: Props) {
  return <Screen header={<StackHeader title="Drills" />}>{null}</Screen>;
}
