import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { SPACING } from "@/lib/theme";

export type Gap = keyof typeof SPACING;

interface FlexProps extends ViewProps {
  gap?: Gap;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = "gap", align, justify, isFlexible, style, ...viewProps }: FlexProps): ReactElement {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...viewProps} />;
}

export function Row({ isWrapping, style, ...flexProps }: FlexProps & { isWrapping?: boolean }): ReactElement {
  return <Column gap="sm" align="center" style={[styles.row, isWrapping && styles.wrapping, style]} {...flexProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: "row" },
  wrapping: { flexWrap: "wrap" },
});
