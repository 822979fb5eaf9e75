import type { MessageLog, Stay } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { formatRelativeDateTime, useHotelNow } from "@/lib/time";
import { ListRow, StatusPill } from "@/lib/ui";
import {
  CHANNEL_ICONS,
  formatMessageFailure,
  formatMessageTitle,
  hasCurrentRecipient,
  MESSAGE_STATUS_PILLS,
} from "./message-text";

interface MessageRowProps {
  stay: Stay;
  message: MessageLog;
  /** Replaces the status pill with a Resend button. */
  onResend?: () => void;
}

export function MessageRow({ stay, message, onResend }: MessageRowProps): ReactElement {
  const now = useHotelNow();
  const title = formatMessageTitle(message);
  const failure = formatMessageFailure(message);
  const formerRecipient = message.to === null || hasCurrentRecipient(message, stay) ? "" : ` · to ${message.to}`;
  const summary = formatRelativeDateTime(message.at, now) + formerRecipient;
  const failureTone = message.isResendable ? "danger" : "neutral";

  return (
    <ListRow
      icon={CHANNEL_ICONS[message.channel]}
      title={title}
      {...(failure === undefined
        ? { subtitle: summary }
        : { tone: failureTone, subtitle: failure, subtitleColor: failureTone, details: [summary] })}
      trailing={failure === undefined && <StatusPill {...MESSAGE_STATUS_PILLS[message.status]} />}
      action={onResend && { label: "Resend", accessibleName: `Resend ${title}`, isWrite: true, onPress: onResend }}
    />
  );
}
