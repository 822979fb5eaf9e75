import type { ViewStyle } from "react-native";
import { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { DURATION_MS, OPACITY } from "@/lib/theme";

const PRESSED_SCALE = 0.97;

interface PressAnimation {
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  onPressIn: () => void;
  onPressOut: () => void;
}

/** Dims and shrinks a control while it is pressed. With reduced motion it only dims. */
export function usePressAnimation(): PressAnimation {
  const progress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: 1 - (1 - OPACITY.pressed) * progress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * progress.get() }],
  }));

  return {
    animatedStyle,
    onPressIn: () => progress.set(withTiming(1, { duration: DURATION_MS.fast })),
    onPressOut: () => progress.set(withTiming(0, { duration: DURATION_MS.fast })),
  };
}
