import type { Keycode, MessageLog, Stay } from "@innlatch/contracts";
import { capitalizePhrase } from "@innlatch/domain";
import type { ReactElement } from "react";
import {
  CHANNEL_ICONS,
  CHANNEL_LABELS,
  formatMessageFailure,
  formatRecipient,
  hasCurrentRecipient,
  MESSAGE_STATUS_PILLS,
} from "@/lib/features/messages/message-text";
import { useProperty } from "@/lib/session";
import { useHotelNow } from "@/lib/time";
import { ListRow, RowGroup, StatusPill } from "@/lib/ui";
import { describeLockSyncs } from "./lock-sync-text";

interface DeliveryStatusListProps {
  keycode: Keycode;
  messages: readonly MessageLog[];
  stay: Stay | undefined;
}

/** The state of a keycode on each of its locks, and of each message that carries it. */
export function DeliveryStatusList({ keycode, messages, stay }: DeliveryStatusListProps): ReactElement {
  const { isGatewayConnected } = useProperty();
  const now = useHotelNow();

  function renderMessageRow(message: MessageLog): ReactElement {
    const { id, channel, status } = message;
    const recipient = stay && hasCurrentRecipient(message, stay) ? formatRecipient(stay, channel) : message.to;
    return (
      <ListRow
        key={id}
        icon={CHANNEL_ICONS[channel]}
        tone={status === "failed" ? "danger" : "primary"}
        title={CHANNEL_LABELS[channel]}
        subtitle={formatMessageFailure(message) ?? recipient ?? undefined}
        trailing={<StatusPill {...MESSAGE_STATUS_PILLS[status]} />}
      />
    );
  }

  return (
    <RowGroup label="Delivery">
      {keycode.lockSyncs.length === 0 && (
        <ListRow icon="lock-open-outline" tone="warning" title="No lock" subtitle="No door opens with this code yet" />
      )}
      {describeLockSyncs({ keycode, isGatewayConnected, now }).map(
        ({ deviceId, lockName, status, detail, label, tone }) => (
          <ListRow
            key={deviceId}
            icon="lock-closed-outline"
            tone={status === "failed" ? "danger" : "primary"}
            title={lockName}
            subtitle={capitalizePhrase(detail)}
            trailing={<StatusPill label={label} tone={tone} />}
          />
        ),
      )}
      {messages.map(renderMessageRow)}
    </RowGroup>
  );
}
