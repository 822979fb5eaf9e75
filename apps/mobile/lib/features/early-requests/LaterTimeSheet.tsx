import { formatRoomName } from "@innlatch/domain";
import type { ReactElement } from "react";
import { combineDateAndTime, formatTime, useHotelNow } from "@/lib/time";
import { SheetFrame } from "@/lib/ui";
import { ArrivalTimeForm } from "./ArrivalTimeForm";
import { DisabledMessageNotice } from "./DisabledMessageNotice";
import { formatConflictMessage } from "./request-text";
import { listLaterTimeOptions } from "./request-times";
import type { RequestProps } from "./use-request-actions";

export function LaterTimeSheet({ request, actions }: RequestProps): ReactElement {
  const now = useHotelNow();
  const { stay, requestedTime } = request;
  const options = listLaterTimeOptions(request, now);
  const explanation =
    formatConflictMessage(request, now) ?? `Choose when ${formatRoomName(stay.roomName)} will be ready.`;

  function approveTime(timeOfDay: string): void {
    actions.sendDecision(request, { status: "approved", approvedTime: combineDateAndTime(stay.checkInAt, timeOfDay) });
  }

  return (
    <SheetFrame
      isOpen={actions.openSheetName === "later_time"}
      onClose={actions.closeSheet}
      title="Approve a later time"
    >
      <ArrivalTimeForm
        description={`${stay.guestName} asked for ${formatTime(requestedTime)}. ${explanation}`}
        options={options}
        initialTime={options[0]}
        submitVerb="Approve"
        isSubmitting={actions.decidingRequestId === request.id}
        error={actions.decisionError}
        onSubmit={approveTime}
        notice={<DisabledMessageNotice decision="approval" channels={request.approvalChannels} />}
      />
    </SheetFrame>
  );
}
