import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { openStay } from "@/lib/features/stays/stay-navigation";
import { useHotelNow } from "@/lib/time";
import { Button, InlineNotice, Row } from "@/lib/ui";
import { DisabledMessageNotice } from "./DisabledMessageNotice";
import { listPendingChecks } from "./request-checks";
import { formatApproveLabel, formatConflictMessage, getReadinessPill } from "./request-text";
import { RequestCheckList } from "./RequestCheckList";
import { RoomTimeline } from "./RoomTimeline";
import type { RequestProps } from "./use-request-actions";

export function PendingRequestDetails({ request, actions }: RequestProps): ReactElement {
  const now = useHotelNow();
  const { precedingStay } = request;
  const conflictMessage = formatConflictMessage(request, now);
  const isDeciding = actions.decidingRequestId === request.id;

  return (
    <>
      <RoomTimeline request={request} />
      {conflictMessage !== null && precedingStay !== null && (
        <InlineNotice
          tone={getReadinessPill(request).tone}
          icon="bed-outline"
          message={conflictMessage}
          onPress={() => openStay(precedingStay.id)}
        />
      )}
      <RequestCheckList checks={listPendingChecks(request, now)} />
      <DisabledMessageNotice decision="approval" channels={request.approvalChannels} />
      <Row align="stretch" isWrapping>
        <Button
          variant="neutral"
          size="compact"
          label="Decline"
          isWrite
          isDisabled={isDeciding}
          onPress={() => actions.openSheet("decline", request)}
          style={styles.decline}
        />
        <Button
          variant={conflictMessage === null ? "primary" : "tonal"}
          size="compact"
          label={formatApproveLabel(request, now)}
          isWrite
          isLoading={isDeciding && actions.openSheetName === null}
          onPress={() => actions.approveRequestedTime(request)}
          style={styles.approve}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  decline: { flexGrow: 1 },
  approve: { flexGrow: 6 },
});
