import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SIZE, SPACING, useTheme, type ColorName } from "@/lib/theme";
import { Icon, type IconName } from "../content/Icon";
import { Text } from "../content/Text";
import { Spinner } from "../feedback/Spinner";
import { Touchable } from "./Touchable";
import { useIsDisabled, type DisabledProps } from "./use-is-disabled";

type ColorPair = [background: ColorName, foreground: ColorName];

const VARIANT_COLORS = {
  primary: ["primary", "onPrimary"],
  tonal: ["primaryContainer", "primary"],
  neutral: ["neutralContainer", "neutral"],
  danger: ["dangerContainer", "danger"],
  dangerSolid: ["danger", "onPrimary"],
  surface: ["surface", "text"],
  text: ["transparent", "primary"],
  onHero: ["onHero", "hero"],
  onHeroTonal: ["heroFill", "onHero"],
} satisfies Record<string, ColorPair>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

function getDisabledColors(variant: ButtonVariant): ColorPair {
  if (variant === "onHero" || variant === "onHeroTonal") {
    return ["heroDisabledFill", "onHeroDisabled"];
  }
  return [variant === "text" ? "transparent" : "subtleFill", "disabled"];
}

/** What a button does, for components that choose its appearance themselves. */
export interface ButtonAction extends DisabledProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** A fuller name for screen readers, where several buttons share one label. */
  accessibleName?: string;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: "regular" | "compact";
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, icon, isLoading = false, accessibleName = label, variant = "primary", style } = props;
  const size = variant === "text" ? "text" : (props.size ?? "regular");
  const { colors } = useTheme();
  const isDisabled = useIsDisabled(props);
  const [background, foreground] = isDisabled && !isLoading ? getDisabledColors(variant) : VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
    >
      {isLoading ? <Spinner color={foreground} /> : icon && <Icon name={icon} size="button" color={foreground} />}
      <Text
        variant={size === "regular" ? "button" : "labelStrong"}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
  regular: { minHeight: SIZE.button, paddingHorizontal: SPACING.gutter, borderRadius: RADIUS.button },
  compact: { paddingHorizontal: SPACING.tile, borderRadius: RADIUS.badge },
  text: { gap: SPACING.xs },
  label: { flexShrink: 1 },
});
