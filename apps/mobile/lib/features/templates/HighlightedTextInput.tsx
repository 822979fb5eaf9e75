import { tokenizeTemplate } from "@innlatch/domain";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { usePlatformServices, type StyledTextInputProps } from "@/lib/platform/platform-services";
import { RADIUS, SIZE, SPACING, TYPOGRAPHY, useTheme } from "@/lib/theme";

interface HighlightedTextInputProps extends Omit<StyledTextInputProps, "children" | "style" | "onBlur"> {
  isInvalid: boolean;
  isTall: boolean;
}

/** An input that colors a template's placeholders, and marks the unknown ones. */
export function HighlightedTextInput({
  isInvalid,
  isTall,
  onFocus,
  ...inputProps
}: HighlightedTextInputProps): ReactElement {
  const { StyledTextInput } = usePlatformServices();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = isInvalid ? colors.danger : validBorderColor;

  const spans = tokenizeTemplate(inputProps.value).map(({ kind, text, startIndex }): ReactNode => {
    if (kind === "text") {
      return text;
    }
    const tone = kind === "invalid" ? "danger" : "primary";
    return (
      <Text key={startIndex} style={{ color: colors[tone], backgroundColor: colors[`${tone}Container`] }}>
        {text}
      </Text>
    );
  });

  return (
    <StyledTextInput
      aria-invalid={isInvalid}
      keyboardAppearance={isDark ? "dark" : "light"}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={2}
      style={[
        styles.input,
        isTall && styles.tall,
        { color: colors.text, backgroundColor: colors.surface, borderColor },
      ]}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={() => setIsFocused(false)}
      {...inputProps}
    >
      {spans}
    </StyledTextInput>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.body,
    lineHeight: TYPOGRAPHY.section.lineHeight,
    padding: SPACING.tile,
    borderWidth: SIZE.border,
    borderRadius: RADIUS.input,
  },
  tall: { minHeight: 2 * SIZE.input },
});
