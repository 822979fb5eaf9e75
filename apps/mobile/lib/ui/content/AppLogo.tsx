import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GRADIENTS, SHADOW, SIZE, SPACING } from "@/lib/theme";
import { Icon } from "./Icon";

export function AppLogo(): ReactElement {
  return (
    <View style={styles.shadow}>
      <LinearGradient colors={GRADIENTS.hero} start={[0, 0]} end={[1, 1]} style={styles.tile}>
        <Icon name="key" size="xxl" color="brass" />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { alignSelf: "center", borderRadius: SPACING.lg, boxShadow: SHADOW.hero },
  tile: {
    width: SIZE.logo,
    height: SIZE.logo,
    borderRadius: SPACING.lg,
    alignItems: "center",
    justifyContent: "center",
  },
});
