import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, useTheme, type Tone } from "@/lib/theme";
import { Text } from "./Text";

export interface Pill {
  label: string;
  tone: Tone;
}

export function StatusPill({ label, tone }: { label: string; tone: Tone | "onHero" }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tone === "onHero" ? colors.heroFill : colors[`${tone}Container`] }]}>
      <Text variant="pill" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
