import type { StayMessagePreview } from "@innlatch/contracts";
import { MAX_SMS_LENGTH } from "@innlatch/domain";
import type { ReactElement } from "react";
import { MessagePreview } from "@/lib/ui";
import { CHANNEL_LABELS } from "./message-text";

/** A card for each preview whose message can be sent. */
export function MessagePreviewList({ previews }: { previews: readonly StayMessagePreview[] }): ReactElement[] {
  return previews
    .filter(({ availability }) => availability === "available")
    .map(({ channel, subject, body }) => (
      <MessagePreview
        key={channel}
        title={`${CHANNEL_LABELS[channel]} preview`}
        subject={subject}
        body={body}
        maxLength={channel === "sms" ? MAX_SMS_LENGTH : undefined}
      />
    ));
}
