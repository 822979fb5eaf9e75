import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE, useTheme, type Tone } from "@/lib/theme";
import { Text } from "./Text";

/** The circle keeps its size, and two initials no longer fit in it above this scale. */
const MAX_FONT_SCALE = 1.2;

interface AvatarProps {
  name: string;
  tone?: Tone;
  /** Larger and solid, for the signed-in user. */
  isProminent?: boolean;
}

function extractNameInitials(name: string): string {
  const [first = "", ...others] = name.split(" ").map((word) => Array.from(word)[0]);
  return `${first}${others.at(-1) ?? ""}`.toUpperCase();
}

export function Avatar({ name, tone = "primary", isProminent }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isProminent ? colors[tone] : colors[`${tone}Container`];
  return (
    <View aria-hidden style={[styles.circle, isProminent && styles.prominent, { backgroundColor }]}>
      <Text variant="bodyStrong" color={isProminent ? "onPrimary" : tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {extractNameInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE.badge,
    height: SIZE.badge,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  prominent: { width: SIZE.avatar, height: SIZE.avatar },
});
