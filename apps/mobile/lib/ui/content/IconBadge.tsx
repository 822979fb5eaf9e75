import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE, SPACING, useTheme, type Tone } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const MAX_ROOM_LABEL_LENGTH = 5;

export function IconBadge({ icon, tone = "primary" }: { icon: IconName; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

/** "204" stays as it is; "Garden Suite" becomes "GS" and "Cabin 12" becomes "C12". */
function abbreviateRoomName(name: string): string {
  if (name.length <= MAX_ROOM_LABEL_LENGTH) {
    return name;
  }
  const parts = name.split(/[\s-]+/).map((word) => (/\d/.test(word) ? word : Array.from(word)[0]));
  return Array.from(parts.join("").toUpperCase()).slice(0, MAX_ROOM_LABEL_LENGTH).join("");
}

export function RoomBadge({ name, tone = "primary" }: { name: string; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Text variant="captionStrong" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {abbreviateRoomName(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: SIZE.badge,
    height: SIZE.badge,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.badge,
    alignItems: "center",
    justifyContent: "center",
  },
});
