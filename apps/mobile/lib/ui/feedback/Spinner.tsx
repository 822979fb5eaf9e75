import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native-paper";
import { ICON_SIZE, useTheme, type ColorName } from "@/lib/theme";

interface SpinnerProps {
  color?: ColorName;
  /** The accessible name. Omit it inside a control that reports its own busy state. */
  label?: string;
}

export function Spinner({ color = "primary", label }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={label} aria-hidden={label === undefined} size={ICON_SIZE.md} color={colors[color]} />
  );
}
