import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 340;

/** True on a 320-point phone or with large text, where side-by-side content should stack. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
