import type { ReactElement, ReactNode } from "react";
import { Pressable, type AccessibilityProps, type StyleProp, type ViewStyle } from "react-native";
import Animated from "react-native-reanimated";
import { useIsDisabled, type DisabledProps } from "./use-is-disabled";
import { usePressAnimation } from "./use-press-animation";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends AccessibilityProps, DisabledProps {
  children: ReactNode;
  /** The result is ignored, so an async handler such as form.handleSubmit(…) can be passed directly. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every pressable control: a button role, the press animation and the disabled state. */
export function Touchable({ onPress, style, isDisabled, isWrite, ...pressableProps }: TouchableProps): ReactElement {
  const { animatedStyle, ...pressHandlers } = usePressAnimation();
  return (
    <AnimatedPressable
      role="button"
      disabled={useIsDisabled({ isDisabled, isWrite })}
      onPress={() => void onPress()}
      style={[style, animatedStyle]}
      {...pressHandlers}
      {...pressableProps}
    />
  );
}
