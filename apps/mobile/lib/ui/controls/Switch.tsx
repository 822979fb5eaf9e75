import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { DURATION_MS, MIN_TOUCH_SIZE, OPACITY, RADIUS, SHADOW, SPACING, useTheme } from "@/lib/theme";
import { playHaptic } from "../feedback/haptics";
import { Touchable } from "./Touchable";
import { useIsDisabled, type DisabledProps } from "./use-is-disabled";

const TRACK_WIDTH = 48;
const THUMB_SIZE = 25;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * SPACING.xxs;

interface SwitchProps extends DisabledProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Ignores presses while a change is being saved, without looking disabled. */
  isLoading?: boolean;
}

export function Switch({ label, value, onChange, isLoading = false, ...disabledProps }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const isDisabled = useIsDisabled(disabledProps);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATION_MS.fast }) }],
  }));

  function toggleValue(): void {
    playHaptic("selection");
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={toggleValue}
      style={styles.target}
    >
      <Animated.View
        style={[
          styles.track,
          { backgroundColor: value ? colors.primary : colors.outline },
          isDisabled && styles.disabled,
        ]}
      >
        <Animated.View
          style={[styles.thumb, { backgroundColor: value ? colors.onPrimary : colors.onHero }, thumbStyle]}
        />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  track: { width: TRACK_WIDTH, padding: SPACING.xxs, borderRadius: RADIUS.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill, boxShadow: SHADOW.raised },
  disabled: { opacity: OPACITY.disabled },
});
