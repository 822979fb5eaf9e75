import type { DecideEarlyRequestBody, EarlyRequest } from "@innlatch/contracts";
import { useState } from "react";
import { apiClient, getErrorMessage, hasErrorCode, queryClient, useApiMutation } from "@/lib/api";
import { STAY_WRITE_DEPENDENCIES } from "@/lib/features/stays/stay-queries";
import { showToast } from "@/lib/ui";
import { defineEarlyRequestQuery } from "./early-request-queries";
import { getDefaultApprovalTime } from "./request-times";

type RequestSheetName =
  "options" | "refusal" | "later_time" | "move" | "move_confirmation" | "decline" | "change_time" | "approval_result";

export interface RequestActions {
  /** The request of the open sheet. It is kept after the sheet closes, for the exit animation. */
  selectedRequest: EarlyRequest | null;
  openSheetName: RequestSheetName | null;
  /** The id of the request whose decision is being sent. */
  decidingRequestId: string | null;
  /** The failure of a decision that was sent from the open sheet. */
  decisionError: Error | null;
  openSheet: (name: RequestSheetName, request: EarlyRequest) => void;
  closeSheet: () => void;
  sendDecision: (request: EarlyRequest, body: DecideEarlyRequestBody) => void;
  approveRequestedTime: (request: EarlyRequest) => void;
}

export interface RequestProps {
  request: EarlyRequest;
  actions: RequestActions;
}

/** The decisions and sheets of a screen's requests. The screen renders one RequestSheets with the result. */
export function useRequestActions(): RequestActions {
  const [selectedRequest, setSelectedRequest] = useState<EarlyRequest | null>(null);
  const [openSheetName, setOpenSheetName] = useState<RequestSheetName | null>(null);
  const [decisionError, setDecisionError] = useState<Error | null>(null);

  function openSheet(name: RequestSheetName, request: EarlyRequest): void {
    queryClient.setQueryData(defineEarlyRequestQuery(request.id).queryKey, request);
    setSelectedRequest(request);
    setOpenSheetName(name);
    setDecisionError(null);
  }

  function closeSheet(): void {
    setOpenSheetName(null);
  }

  const mutation = useApiMutation({
    sendRequest: ({ request, body }: { request: EarlyRequest; body: DecideEarlyRequestBody }) =>
      apiClient.patch<EarlyRequest>(`/early-requests/${request.id}`, body),
    invalidates: [...STAY_WRITE_DEPENDENCIES, "messages"],
    hasInlineError: true,
    onSuccess(decidedRequest) {
      if (decidedRequest.status === "approved") {
        openSheet("approval_result", decidedRequest);
      } else {
        closeSheet();
        showToast("Request declined");
      }
    },
    onError(error, { request }) {
      if (openSheetName === null && hasErrorCode(error, "room_occupied", "stay_overlap")) {
        openSheet("refusal", request);
      } else if (openSheetName === null || hasErrorCode(error, "already_decided")) {
        closeSheet();
        showToast(getErrorMessage(error), "danger");
      } else {
        setDecisionError(error);
      }
    },
  });

  function sendDecision(request: EarlyRequest, body: DecideEarlyRequestBody): void {
    setDecisionError(null);
    mutation.mutate({ request, body });
  }

  function approveRequestedTime(request: EarlyRequest): void {
    closeSheet();
    // The time is explicit, so that a change by the guest in the meantime is never approved unseen.
    sendDecision(request, { status: "approved", approvedTime: getDefaultApprovalTime(request) });
  }

  return {
    selectedRequest,
    openSheetName,
    decidingRequestId: mutation.isPending ? mutation.variables.request.id : null,
    decisionError,
    openSheet,
    closeSheet,
    sendDecision,
    approveRequestedTime,
  };
}
