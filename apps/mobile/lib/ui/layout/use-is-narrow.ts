import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 370;

/** True on a phone of up to 360 points or with large text, where side-by-side content should stack. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
