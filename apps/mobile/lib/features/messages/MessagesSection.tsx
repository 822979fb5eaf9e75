import type { MessageLog, Stay } from "@innlatch/contracts";
import { hasStayEnded } from "@innlatch/domain";
import { useState, type ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { EmptyState, QueryContent, RowGroup, SectionHeader } from "@/lib/ui";
import { defineMessagesQuery } from "./message-queries";
import { MessageRow } from "./MessageRow";
import { ResendMessageSheets } from "./ResendMessageSheets";

const COLLAPSED_ROW_COUNT = 4;

export function MessagesSection({ stay }: { stay: Stay }): ReactElement | null {
  const query = useApiQuery(defineMessagesQuery(stay.id));
  const [isExpanded, setIsExpanded] = useState(false);
  const [messageToResend, setMessageToResend] = useState<MessageLog | null>(null);
  const messages = query.data ?? [];
  const visibleMessages = messages.filter(
    (message, index) => isExpanded || index < COLLAPSED_ROW_COUNT || message.isResendable,
  );

  if (hasStayEnded(stay.status) && query.data?.length === 0) {
    return null;
  }

  function renderMessageRow(message: MessageLog): ReactElement {
    return (
      <MessageRow
        key={message.id}
        stay={stay}
        message={message}
        onResend={message.isResendable ? () => setMessageToResend(message) : undefined}
      />
    );
  }

  const showAllAction = { label: `Show all ${messages.length}`, onPress: () => setIsExpanded(true) };
  return (
    <>
      <SectionHeader title="Messages" action={visibleMessages.length < messages.length ? showAllAction : undefined} />
      <QueryContent query={query} isCompact>
        {({ length }) =>
          length > 0 ? (
            <RowGroup label="Messages">{visibleMessages.map(renderMessageRow)}</RowGroup>
          ) : (
            <EmptyState
              icon="chatbubble-outline"
              title="No messages yet"
              message="Every SMS and e-mail to this guest is listed here."
              isCompact
            />
          )
        }
      </QueryContent>
      <ResendMessageSheets stay={stay} message={messageToResend} onClose={() => setMessageToResend(null)} />
    </>
  );
}
