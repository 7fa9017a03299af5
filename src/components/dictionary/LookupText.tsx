import type { ComponentProps } from "react";

import { JapaneseText } from "@/components/ui/JapaneseText";

export function LookupText(props: Omit<ComponentProps<typeof JapaneseText>, "onWordPress">) {
  return <JapaneseText {...props} />;
}
