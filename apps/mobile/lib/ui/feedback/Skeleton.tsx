import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { OPACITY, RADIUS, SIZE, SPACING, useTheme } from "@/lib/theme";
import { Card } from "../layout/Card";
import { Column, Row } from "../layout/Flex";
import { RowGroup } from "../lists/RowGroup";

const PULSE_DURATION_MS = 900;
const SHAPES = {
  line: { height: 12, borderRadius: RADIUS.pill },
  title: { height: 24, borderRadius: RADIUS.pill },
  badge: { width: SIZE.badge, height: SIZE.badge, borderRadius: RADIUS.badge },
  button: { height: SIZE.button, borderRadius: RADIUS.button },
  halo: { width: SIZE.halo, height: SIZE.halo, borderRadius: RADIUS.pill, alignSelf: "center" },
  hero: { height: 180, borderRadius: RADIUS.card },
} as const;

/** Pulses its placeholder shapes, and reads as one "Loading" element. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(OPACITY.disabled, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.skeleton, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonShape({
  shape = "line",
  width,
}: {
  shape?: keyof typeof SHAPES;
  width?: DimensionValue;
}): ReactElement {
  const { colors } = useTheme();
  return <View style={[{ width, backgroundColor: colors.divider }, SHAPES[shape]]} />;
}

export function SkeletonRows({ rowCount = 6, hasHeader }: { rowCount?: number; hasHeader?: boolean }): ReactElement {
  return (
    <Column>
      {hasHeader && <SkeletonShape width="18%" />}
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="gap" style={styles.row}>
            <SkeletonShape shape="badge" />
            <Column gap="sm" isFlexible>
              <SkeletonShape width="55%" />
              <SkeletonShape width="80%" />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </Column>
  );
}

export function SkeletonCard({ variant }: { variant?: "card" | "tile" }): ReactElement {
  return (
    <Card variant={variant}>
      <SkeletonShape shape="badge" />
      <SkeletonShape shape="title" width="45%" />
      <SkeletonShape width="80%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.gap },
  row: { minHeight: SIZE.row, paddingHorizontal: SPACING.card },
});
