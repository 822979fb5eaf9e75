import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { ICON_SIZE, useTheme, type ColorName } from "@/lib/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
}

/** A decorative icon. The text or the control beside it carries the meaning. */
export function Icon({ name, size = "md", color = "text" }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={ICON_SIZE[size]} color={colors[color]} />;
}
