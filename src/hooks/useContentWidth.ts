import { useWindowDimensions } from "react-native";

import { SCREEN_MARGIN } from "@/theme/tokens";

/** The width between the margins of a screen or sheet. */
export function useContentWidth(): number {
  return useWindowDimensions().width - 2 * SCREEN_MARGIN;
}
