import { tokenizeTemplate } from "@innlatch/domain";
import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { RADIUS, SIZE, SPACING, TYPOGRAPHY, useTheme } from "@/lib/theme";
import { Text } from "@/lib/ui";

/** Both layers need the same values, or their lines would break at different places. */
const LAYOUT_PROPS = { maxFontSizeMultiplier: 2, textBreakStrategy: "simple" } as const;

interface HighlightedTextInputProps extends Omit<TextInputProps, "style" | "onBlur"> {
  value: string;
  isInvalid: boolean;
  isTall: boolean;
  ref: Ref<TextInput>;
}

/** An input with transparent text over a colored copy of that text. The copy also sets the field's height. */
export function HighlightedTextInput({
  isInvalid,
  isTall,
  onFocus,
  ...inputProps
}: HighlightedTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const frameColors = { backgroundColor: colors.surface, borderColor: isInvalid ? colors.danger : validBorderColor };

  const spans = tokenizeTemplate(inputProps.value).map(({ kind, text, startIndex }): ReactNode => {
    if (kind === "text") {
      return text;
    }
    const tone = kind === "invalid" ? "danger" : "primary";
    return (
      <Text key={startIndex} color={tone} style={[styles.highlight, { backgroundColor: colors[`${tone}Container`] }]}>
        {text}
      </Text>
    );
  });

  return (
    <View style={[styles.frame, isTall && styles.tall, frameColors]}>
      <Text aria-hidden style={styles.text} {...LAYOUT_PROPS}>
        {spans}
        {/* A zero-width space gives an empty last line its height. */}
        {"\u200b"}
      </Text>
      <TextInput
        multiline
        scrollEnabled={false}
        aria-invalid={isInvalid}
        keyboardAppearance={isDark ? "dark" : "light"}
        cursorColor={colors.primary}
        style={[StyleSheet.absoluteFill, styles.text, styles.input, { color: colors.transparent }]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        {...LAYOUT_PROPS}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: SIZE.border, borderRadius: RADIUS.input },
  tall: { minHeight: 2 * SIZE.input },
  text: { ...TYPOGRAPHY.body, lineHeight: TYPOGRAPHY.section.lineHeight, padding: SPACING.tile },
  // iOS gives a multiline input its own paddingTop unless that exact property is set.
  input: { paddingTop: SPACING.tile, textAlignVertical: "top", borderRadius: RADIUS.input },
  highlight: { lineHeight: TYPOGRAPHY.section.lineHeight, borderRadius: SPACING.xs },
});
