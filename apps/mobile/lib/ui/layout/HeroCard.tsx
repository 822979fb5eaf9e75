import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GRADIENTS, RADIUS, SHADOW, SPACING } from "@/lib/theme";
import type { Gap } from "./Flex";

interface HeroCardProps {
  children: ReactNode;
  variant?: "hero" | "keycode";
  gap?: Gap;
}

/** A gradient card. Its content uses the onHero, onHeroMuted and brass colours. */
export function HeroCard({ children, variant = "hero", gap = "gap" }: HeroCardProps): ReactElement {
  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={GRADIENTS[variant]}
        start={[0, 0]}
        end={[1, 1]}
        style={[styles.card, { gap: SPACING[gap] }]}
      >
        {variant === "keycode" && (
          <LinearGradient
            colors={GRADIENTS.brassGlow}
            locations={[0.45, 0.7, 1]}
            start={[0, 1]}
            end={[1, 0]}
            style={StyleSheet.absoluteFill}
          />
        )}
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADIUS.card, boxShadow: SHADOW.hero },
  card: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.card + SPACING.xxs,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
});
