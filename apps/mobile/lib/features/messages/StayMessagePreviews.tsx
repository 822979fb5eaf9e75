import type { StayMessagePreview } from "@innlatch/contracts";
import { MAX_SMS_LENGTH, type TemplateEvent } from "@innlatch/domain";
import type { ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { MessagePreview, QueryContent } from "@/lib/ui";
import { defineMessagePreviewsQuery } from "./message-queries";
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

export function StayMessagePreviews({ stayId, event }: { stayId: string; event: TemplateEvent }): ReactElement {
  const query = useApiQuery(defineMessagePreviewsQuery(stayId, { event }));
  return (
    <QueryContent query={query} isCompact>
      {(previews) => <MessagePreviewList previews={previews} />}
    </QueryContent>
  );
}
