import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "react-native-paper";
import { FONT_FAMILY, MIN_TOUCH_SIZE, RADIUS, SIZE, SPACING, useTheme, type ColorName } from "@/lib/theme";
import { Icon, type IconName } from "../content/Icon";
import { Spinner } from "../feedback/Spinner";
import { Touchable } from "./Touchable";
import { useIsDisabled, type DisabledProps } from "./use-is-disabled";

const MAX_BADGE_COUNT = 99;
const BADGE_SIZE = 20;

const VARIANT_COLORS = {
  plain: { background: "transparent", foreground: "text" },
  surface: { background: "surface", foreground: "text" },
  primary: { background: "primary", foreground: "onPrimary" },
  tonal: { background: "primaryContainer", foreground: "primary" },
} satisfies Record<string, Record<string, ColorName>>;

interface IconButtonProps extends DisabledProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  /** Overrides the variant's icon colour. */
  color?: ColorName;
  isLarge?: boolean;
  isLoading?: boolean;
  badgeCount?: number;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, variant = "plain", color, isLarge, isLoading = false, badgeCount = 0 } = props;
  const { colors } = useTheme();
  const isDisabled = useIsDisabled(props);
  const { background, foreground } = VARIANT_COLORS[variant];
  const iconColor = isDisabled ? "disabled" : (color ?? foreground);
  const colorStyle = {
    backgroundColor: isDisabled && variant !== "plain" ? colors.subtleFill : colors[background],
    borderColor: colors.divider,
  };

  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, isLarge && styles.large, variant === "surface" && styles.outlined, colorStyle]}
    >
      {isLoading ? <Spinner color={iconColor} /> : <Icon name={icon} size="lg" color={iconColor} />}
      {badgeCount > 0 && (
        <Badge aria-hidden size={BADGE_SIZE} allowFontScaling={false} style={styles.badge}>
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </Badge>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  large: { width: SIZE.button, height: SIZE.button },
  outlined: { borderWidth: SIZE.border },
  badge: {
    position: "absolute",
    top: -SPACING.xs,
    right: -SPACING.xs,
    fontFamily: FONT_FAMILY.bold,
    lineHeight: BADGE_SIZE,
  },
});
