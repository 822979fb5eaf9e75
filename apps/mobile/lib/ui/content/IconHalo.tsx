import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE, SPACING, useTheme, type Tone } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";

/** A large icon in two concentric circles: solid with a `tone`, and on the raised surface colour without one. */
export function IconHalo({ icon, tone }: { icon: IconName; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.ring, { backgroundColor: tone ? colors[`${tone}Container`] : colors.subtleFill }]}>
      <View style={[styles.disc, { backgroundColor: colors[tone ?? "raisedSurface"] }]}>
        <Icon name={icon} size="xxl" color={tone ? "onPrimary" : "primary"} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE.halo,
    height: SIZE.halo,
    padding: SPACING.gutter,
    borderRadius: RADIUS.pill,
    alignSelf: "center",
  },
  disc: { flex: 1, borderRadius: RADIUS.pill, alignItems: "center", justifyContent: "center" },
});
