import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { RADIUS, SHADOW, SIZE, SPACING, useTheme } from "@/lib/theme";
import { Touchable } from "../controls/Touchable";
import type { Gap } from "./Flex";

interface CardProps {
  children: ReactNode;
  /** A tile has a smaller radius and padding, and fills the height of its TileRow. */
  variant?: "card" | "tile";
  gap?: Gap;
  /** The accessible name. A pressable card without one is named by its content. */
  label?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, variant = "card", gap = "gap", label, onPress, style }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.surface,
    styles[variant],
    { gap: SPACING[gap], backgroundColor: colors.surface, borderColor: colors.divider },
    style,
  ];
  if (onPress) {
    return (
      <Touchable aria-label={label} onPress={onPress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View role={label === undefined ? undefined : "group"} aria-label={label} style={cardStyle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderWidth: SIZE.border, boxShadow: SHADOW.card },
  card: { padding: SPACING.card, borderRadius: RADIUS.card },
  tile: { flexGrow: 1, padding: SPACING.tile, borderRadius: RADIUS.tile },
});
