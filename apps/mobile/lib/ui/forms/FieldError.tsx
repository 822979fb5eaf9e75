import type { ReactElement } from "react";
import { View } from "react-native";
import { StatusLine } from "../content/StatusLine";
import { useAnnouncement } from "../feedback/use-announcement";

/** The error under a field. Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert">
      <StatusLine icon="alert-circle" color="danger" label={message} />
    </View>
  );
}
