import { useWindowDimensions } from "react-native";

const SHORT_SCREEN_HEIGHT = 700;

/** Whether large controls need to shrink: on a small phone, or at a large text size. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_SCREEN_HEIGHT;
}
