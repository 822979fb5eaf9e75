import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { DURATION_MS, ICON_SIZE, RADIUS, SPACING, useTheme, type Tone } from "@/lib/theme";
import { Column, Icon, Text } from "@/lib/ui";

const BADGE_SIZE = ICON_SIZE.xl + 2 * SPACING.tile;
const BADGE_ENTRY = ZoomIn.duration(DURATION_MS.slow);

const ISSUED_HEADING = { title: "Keycode issued", icon: "checkmark", tone: "success" } as const;
const REPEATED_HEADING = { title: "Already issued", icon: "eye-off-outline", tone: "primary" } as const;

interface IssuedKeycodeHeaderProps {
  hasCode: boolean;
  /** Set while the code cannot open the guest's room. */
  problemTone: Tone | undefined;
}

export function IssuedKeycodeHeader({ hasCode, problemTone }: IssuedKeycodeHeaderProps): ReactElement {
  const { colors } = useTheme();
  const heading = hasCode ? ISSUED_HEADING : REPEATED_HEADING;
  const tone = problemTone ?? heading.tone;
  return (
    <Column align="center" style={styles.header}>
      <Animated.View entering={BADGE_ENTRY} style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
        <Icon name={problemTone ? "warning-outline" : heading.icon} size="xl" color={tone} />
      </Animated.View>
      <Text role="heading" variant="title" align="center">
        {heading.title}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.gutter },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
