import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { DURATION_MS, RADIUS, SPACING, useTheme } from "@/lib/theme";
import { Column, Icon, Text } from "@/lib/ui";

const BADGE_ENTRY = ZoomIn.duration(DURATION_MS.slow);

export function IssuedKeycodeHeader({ hasCode }: { hasCode: boolean }): ReactElement {
  const { colors } = useTheme();
  const tone = hasCode ? "success" : "primary";
  return (
    <Column align="center" style={styles.header}>
      <Animated.View entering={BADGE_ENTRY} style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
        <Icon name={hasCode ? "checkmark" : "eye-off-outline"} size="xl" color={tone} />
      </Animated.View>
      <Text role="heading" variant="title" align="center">
        {hasCode ? "Keycode issued" : "Already issued"}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.gutter },
  badge: { padding: SPACING.tile, borderRadius: RADIUS.pill },
});
