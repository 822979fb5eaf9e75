import type { ReactElement } from "react";
import { View } from "react-native";
import { StatusLine } from "../content/StatusLine";

/** The error under a field. Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert">
      <StatusLine icon="alert-circle" color="danger" label={message} />
    </View>
  );
}
