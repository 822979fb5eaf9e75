import type { Stay } from "@innlatch/contracts";
import type { MessageChannel } from "@innlatch/domain";
import type { ReactNode } from "react";
import { StatusLine } from "@/lib/ui";
import { CHANNEL_ICONS, formatRecipient } from "./message-text";

export function RecipientList({ stay, channels }: { stay: Stay; channels: readonly MessageChannel[] }): ReactNode {
  return channels.map((channel) => {
    const recipient = formatRecipient(stay, channel);
    return (
      recipient !== null && (
        <StatusLine key={channel} icon={CHANNEL_ICONS[channel]} iconColor="muted" label={recipient} />
      )
    );
  });
}
