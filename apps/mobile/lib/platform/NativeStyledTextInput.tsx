import type { ReactElement } from "react";
import { Text, TextInput } from "react-native";
import type { StyledTextInputProps } from "./platform-services";

/** The children replace `value`, because a native input accepts only one of the two. */
export function NativeStyledTextInput({ value, children, ...inputProps }: StyledTextInputProps): ReactElement {
  return (
    <TextInput multiline scrollEnabled={false} textAlignVertical="top" {...inputProps}>
      <Text>{children}</Text>
    </TextInput>
  );
}
