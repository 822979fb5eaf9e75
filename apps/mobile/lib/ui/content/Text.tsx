import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";
import { applyLineBreakRules } from "@/lib/text";
import { TYPOGRAPHY, useTheme, type ColorName, type TextVariant } from "@/lib/theme";

/** Variants above this size are already large, and scale less so that their words still fit on a line. */
const LARGE_FONT_SIZE = 24;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
  /** Equal-width digits, for codes, times and figures. */
  isTabular?: boolean;
}

/** Screen readers and voice control get the text as it was written. */
function createContentProps(children: ReactNode): { children: ReactNode; "aria-label"?: string } {
  if (typeof children === "string") {
    const displayText = applyLineBreakRules(children);
    return { children: displayText, "aria-label": displayText === children ? undefined : children };
  }
  return {
    children: Children.map(children, (child) => (typeof child === "string" ? applyLineBreakRules(child) : child)),
  };
}

export function Text(props: TextProps): ReactElement {
  const { variant = "body", color = "text", align, isTabular, style, children, ...nativeProps } = props;
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  // A copy of selectable text must not contain invisible characters.
  const contentProps = props.selectable ? { children } : createContentProps(children);
  return (
    <PaperText
      maxFontSizeMultiplier={typography.fontSize > LARGE_FONT_SIZE ? 1.4 : 2}
      style={[typography, { color: colors[color] }, align && { textAlign: align }, isTabular && styles.tabular, style]}
      {...contentProps}
      {...nativeProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
