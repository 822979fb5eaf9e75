import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, type ColorName } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface StatusLineProps {
  icon: IconName;
  label: string;
  iconColor?: ColorName;
  color?: ColorName;
}

/** A small icon with a caption, such as a green tick and "Room 203 door". */
export function StatusLine({ icon, label, color = "text", iconColor = color }: StatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size="sm" color={iconColor} />
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.xs + SPACING.xxs, maxWidth: "100%" },
  label: { flexShrink: 1, minWidth: 0 },
});
