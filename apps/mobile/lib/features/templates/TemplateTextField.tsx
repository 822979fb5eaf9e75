import type { TemplateFields } from "@innlatch/contracts";
import { findInvalidToken, formatPlaceholder, suggestPlaceholder, type Placeholder } from "@innlatch/domain";
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from "react";
import { useController, type Control } from "react-hook-form";
import type { TextInput } from "react-native";
import { Column, ErrorNotice, Text, type ButtonAction } from "@/lib/ui";
import { HighlightedTextInput } from "./HighlightedTextInput";
import { insertPlaceholder, type TextSelection } from "./placeholder-insertion";

export interface TemplateTextFieldHandle {
  insertAtCursor: (placeholder: Placeholder) => void;
}

interface TemplateTextFieldProps {
  control: Control<TemplateFields>;
  name: "subject" | "body";
  label: string;
  onFocus: () => void;
  ref?: Ref<TemplateTextFieldHandle>;
}

export function TemplateTextField({ control, name, label, onFocus, ref }: TemplateTextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const text = field.value ?? "";
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextSelection>(null);
  // Set only from an insertion to the next input event, because a controlled selection makes the cursor jump on Android.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();

  useImperativeHandle(ref, () => ({
    insertAtCursor(placeholder) {
      const insertion = insertPlaceholder(
        text,
        selectionRef.current ?? { start: text.length, end: text.length },
        placeholder,
      );
      selectionRef.current = { start: insertion.cursorIndex, end: insertion.cursorIndex };
      setForcedSelection(selectionRef.current);
      field.onChange(insertion.text);
      inputRef.current?.focus();
    },
  }));

  function getCorrectionAction(): ButtonAction | undefined {
    const token = findInvalidToken(text);
    const suggestion = token && suggestPlaceholder(token);
    if (token === undefined || suggestion === undefined) {
      return undefined;
    }
    const range = { start: token.startIndex, end: token.endIndex };
    return {
      label: "Fix",
      accessibleName: `Fix with ${formatPlaceholder(suggestion)}`,
      onPress: () => field.onChange(insertPlaceholder(text, range, suggestion).text),
    };
  }

  return (
    <Column gap="sm">
      <Text aria-hidden variant="captionStrong">
        {label}
      </Text>
      <HighlightedTextInput
        ref={inputRef}
        aria-label={label}
        value={text}
        selection={forcedSelection}
        isInvalid={fieldState.invalid}
        isTall={name === "body"}
        submitBehavior={name === "body" ? "newline" : "blurAndSubmit"}
        onFocus={onFocus}
        onChangeText={(nextText) => {
          setForcedSelection(undefined);
          field.onChange(nextText);
        }}
        onSelectionChange={({ nativeEvent }) => {
          setForcedSelection(undefined);
          selectionRef.current = nativeEvent.selection;
        }}
      />
      <ErrorNotice message={fieldState.error?.message} action={getCorrectionAction()} />
    </Column>
  );
}
