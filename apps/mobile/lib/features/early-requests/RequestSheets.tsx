import { useEffect, type ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { showToast } from "@/lib/ui";
import { ApprovalResultSheet } from "./ApprovalResultSheet";
import { DeclineSheet } from "./DeclineSheet";
import { defineEarlyRequestQuery } from "./early-request-queries";
import { LaterTimeSheet } from "./LaterTimeSheet";
import { MoveRoomSheet } from "./MoveRoomSheet";
import { RecordRequestSheet } from "./RecordRequestSheet";
import { RequestOptionsSheet } from "./RequestOptionsSheet";
import type { RequestActions, RequestProps } from "./use-request-actions";

/** Closes the open sheet when a colleague or the system decides its request, since its actions no longer apply. */
function useCloseOnExternalDecision({ request, actions }: RequestProps): void {
  const { openSheetName, decidingRequestId, closeSheet } = actions;
  const isAwaitingInput = openSheetName !== null && openSheetName !== "approval_result" && decidingRequestId === null;
  useEffect(() => {
    if (isAwaitingInput && request.status !== "pending") {
      closeSheet();
      showToast(`This request has just been ${request.status}.`, "neutral");
    }
  }, [isAwaitingInput, request.status, closeSheet]);
}

function SelectedRequestSheets({ request: selectedRequest, actions }: RequestProps): ReactElement {
  // A decided request leaves the pending list, so the sheets follow it with a query of their own.
  const { data: request = selectedRequest } = useApiQuery({
    ...defineEarlyRequestQuery(selectedRequest.id),
    enabled: actions.openSheetName !== null,
  });
  useCloseOnExternalDecision({ request, actions });
  const requestingStay = { ...request.stay, pendingEarlyRequestTime: request.requestedTime };

  return (
    <>
      <RequestOptionsSheet request={request} actions={actions} />
      <LaterTimeSheet request={request} actions={actions} />
      <MoveRoomSheet request={request} actions={actions} />
      <DeclineSheet request={request} actions={actions} />
      <ApprovalResultSheet request={request} actions={actions} />
      <RecordRequestSheet
        stay={actions.openSheetName === "change_time" ? requestingStay : null}
        onClose={actions.closeSheet}
      />
    </>
  );
}

export function RequestSheets({ actions }: { actions: RequestActions }): ReactElement | null {
  const { selectedRequest } = actions;
  return (
    selectedRequest && <SelectedRequestSheets key={selectedRequest.id} request={selectedRequest} actions={actions} />
  );
}
