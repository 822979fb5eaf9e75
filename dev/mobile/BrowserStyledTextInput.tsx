import type { ReactElement } from "react";
import { StyleSheet, Text, TextInput, View } from "react-native";
import type { StyledTextInputProps } from "@/lib/platform/platform-services";

/** A textarea cannot style its text, so a transparent one lies over a styled copy, which also sets the height. */
export function BrowserStyledTextInput({ children, style, ...inputProps }: StyledTextInputProps): ReactElement {
  const overlayStyle = {
    color: "transparent",
    backgroundColor: "transparent",
    caretColor: inputProps.cursorColor,
    outlineStyle: "solid",
    outlineWidth: 0,
  } as const;
  return (
    <View>
      <Text aria-hidden style={style}>
        {children}
        {/* A zero-width space gives an empty last line its height. */}
        {"\u200b"}
      </Text>
      <TextInput multiline style={[style, StyleSheet.absoluteFill, overlayStyle]} {...inputProps} />
    </View>
  );
}
