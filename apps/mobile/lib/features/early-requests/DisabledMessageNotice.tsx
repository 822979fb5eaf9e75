import type { MessageChannel } from "@innlatch/domain";
import type { ReactElement } from "react";
import { InlineNotice } from "@/lib/ui";

interface DisabledMessageNoticeProps {
  decision: "approval" | "decline";
  /** The channels on which the decision would be sent. */
  channels: readonly MessageChannel[];
}

export function DisabledMessageNotice({ decision, channels }: DisabledMessageNoticeProps): ReactElement | null {
  if (channels.length > 0) {
    return null;
  }
  return (
    <InlineNotice
      tone="warning"
      icon="chatbubble-outline"
      message={`The ${decision} message is switched off. Tell the guest yourself.`}
    />
  );
}
