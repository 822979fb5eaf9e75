import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet, View, type TextInput as NativeTextInput, type TextInputProps } from "react-native";
import { TextInput } from "react-native-paper";
import { MIN_TOUCH_SIZE, RADIUS, SIZE, SPACING, TYPOGRAPHY, useTheme } from "@/lib/theme";
import { Icon, type IconName } from "../content/Icon";
import { Text } from "../content/Text";
import { IconButton } from "../controls/IconButton";
import { Column } from "../layout/Flex";
import { FieldError } from "./FieldError";

const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  password: { autoCapitalize: "none", autoCorrect: false },
  identifier: { autoCapitalize: "none", autoCorrect: false },
  // An iOS number pad has no return key. With enterKeyHint, it gets a Done button that closes it.
  phone: { inputMode: "tel", enterKeyHint: "done" },
  integer: { inputMode: "numeric", enterKeyHint: "done" },
  decimal: { inputMode: "decimal", enterKeyHint: "done" },
} satisfies Record<string, TextInputProps>;

type ThemedProps = "style" | "placeholderTextColor" | "selectionColor" | "cursorColor";

export interface TextFieldProps extends Omit<TextInputProps, ThemedProps> {
  label: string;
  /** Chooses the keyboard and capitalization. "password" also hides the text and adds a reveal button. */
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
  icon?: IconName;
  hint?: string;
  errorMessage?: string;
  /** Outlines the field in red when its error is shown elsewhere. */
  isInvalid?: boolean;
  isLabelHidden?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, kind = "text", icon, hint, errorMessage, isInvalid = false, isLabelHidden, ...inputProps } = props;
  const { colors, isDark } = useTheme();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isPassword = kind === "password";
  const hasError = isInvalid || errorMessage !== undefined;
  const padding = {
    paddingLeft: icon ? MIN_TOUCH_SIZE : SPACING.card,
    paddingRight: isPassword ? SIZE.input : SPACING.card,
  };

  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong">
          {label}
        </Text>
      )}
      <View style={styles.frame}>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={hasError}
          error={hasError}
          secureTextEntry={isPassword && !isPasswordVisible}
          keyboardAppearance={isDark ? "dark" : "light"}
          maxFontSizeMultiplier={2}
          style={[styles.input, !inputProps.multiline && styles.singleLine, { backgroundColor: colors.surface }]}
          outlineStyle={styles.outline}
          placeholderTextColor={colors.muted}
          contentStyle={[padding, inputProps.multiline && styles.multiline]}
          {...INPUT_PROPS_BY_KIND[kind]}
          {...inputProps}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="muted" />
          </View>
        )}
        {isPassword && (
          <View style={styles.button}>
            <IconButton
              icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
              color="muted"
              label={`${isPasswordVisible ? "Hide" : "Show"} ${label.toLowerCase()}`}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          </View>
        )}
      </View>
      <FieldError message={errorMessage} />
      {hint !== undefined && errorMessage === undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center" },
  input: { fontSize: TYPOGRAPHY.body.fontSize },
  singleLine: { height: SIZE.input },
  multiline: { minHeight: 2 * SIZE.input, paddingTop: SPACING.tile, paddingBottom: SPACING.tile },
  outline: { borderRadius: RADIUS.input },
  icon: { position: "absolute", left: SPACING.tile, pointerEvents: "none" },
  button: { position: "absolute", right: SPACING.xs },
});
