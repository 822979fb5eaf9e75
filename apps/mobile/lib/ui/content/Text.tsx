import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";
import { insertNoBreakSpaces } from "@/lib/text";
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

function formatChild(child: ReactNode): ReactNode {
  return typeof child === "string" ? insertNoBreakSpaces(child) : child;
}

export function Text(props: TextProps): ReactElement {
  const { variant = "body", color = "text", align, isTabular, style, children, ...nativeProps } = props;
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <PaperText
      maxFontSizeMultiplier={typography.fontSize > LARGE_FONT_SIZE ? 1.4 : 2}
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
