import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";
import { insertNoBreakSpaces } from "@/lib/text";
import { TYPOGRAPHY, useTheme, type ColorName, type TextVariant } from "@/lib/theme";

/** The largest size at which a long surname still fits on a line. */
const MAX_SCALED_FONT_SIZE = 32;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
  /** Equal-width digits, for codes, times and figures. */
  isTabular?: boolean;
}

/** Body text doubles. Headings are already large, and scale less. */
function getMaxFontScale(fontSize: number): number {
  return Math.min(2, Math.max(1.4, MAX_SCALED_FONT_SIZE / fontSize));
}

function formatChild(child: ReactNode): ReactNode {
  return typeof child === "string" ? insertNoBreakSpaces(child) : child;
}

export function Text(props: TextProps): ReactElement {
  const { variant = "body", color = "text", align, isTabular, style, children, ...nativeProps } = props;
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <PaperText
      maxFontSizeMultiplier={getMaxFontScale(typography.fontSize)}
      style={[typography, { color: colors[color] }, align && { textAlign: align }, isTabular && styles.tabular, style]}
      {...nativeProps}
    >
      {/* Selectable text is copied as it is rendered. */}
      {props.selectable ? children : Children.map(children, formatChild)}
    </PaperText>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
