import { useWindowDimensions } from "react-native";

const MIN_SCALED_WIDTH = 260;

/** True when text is so large that a long word needs a card's whole width. Never true at the default text size. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
