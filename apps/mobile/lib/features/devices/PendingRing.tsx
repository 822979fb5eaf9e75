import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { SIZE, useTheme } from "@/lib/theme";

const STROKE_WIDTH = 5;
const CENTER = SIZE.halo / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const ROTATION_DURATION_MS = 1100;

/** A quarter circle that rotates around an IconHalo. Reanimated keeps it still under reduced motion. */
export function PendingRing(): ReactElement {
  const { colors } = useTheme();
  const rotation = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));

  useEffect(() => {
    rotation.set(withRepeat(withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear }), -1));
  }, [rotation]);

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg width={SIZE.halo} height={SIZE.halo}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RING_RADIUS}
          fill="none"
          stroke={colors.primary}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE / 4, CIRCUMFERENCE]}
        />
      </Svg>
    </Animated.View>
  );
}
