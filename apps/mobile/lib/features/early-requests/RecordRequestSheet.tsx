import type { CreateEarlyRequestBody, EarlyRequest, StayReference } from "@innlatch/contracts";
import { formatRoomName } from "@innlatch/domain";
import type { ReactElement } from "react";
import { apiClient, useApiMutation } from "@/lib/api";
import { useProperty } from "@/lib/session";
import { combineDateAndTime, formatDateTime, formatTime, useHotelNow } from "@/lib/time";
import { SheetFrame } from "@/lib/ui";
import { ArrivalTimeForm } from "./ArrivalTimeForm";
import { listRequestTimeOptions } from "./request-times";

type RequestingStay = StayReference & { pendingEarlyRequestTime: string | null };

function RecordRequestForm({ stay, onRecorded }: { stay: RequestingStay; onRecorded: () => void }): ReactElement {
  const now = useHotelNow();
  const { standardCheckIn } = useProperty();
  const { id: stayId, guestName, roomName, checkInAt, pendingEarlyRequestTime } = stay;
  const mutation = useApiMutation({
    sendRequest: (body: CreateEarlyRequestBody) => apiClient.post<EarlyRequest>("/early-requests", body),
    invalidates: ["early_requests", "operations"],
    successMessage: (request) => `Request for ${formatTime(request.requestedTime)} recorded`,
    hasInlineError: true,
    onSuccess: onRecorded,
  });

  return (
    <ArrivalTimeForm
      description={`${guestName} has ${formatRoomName(roomName)} from ${formatDateTime(checkInAt)}. When would they like to arrive?`}
      options={listRequestTimeOptions(checkInAt, standardCheckIn, now)}
      initialTime={pendingEarlyRequestTime === null ? undefined : formatTime(pendingEarlyRequestTime)}
      submitVerb={pendingEarlyRequestTime === null ? "Record request for" : "Change request to"}
      isSubmitting={mutation.isPending}
      error={mutation.error}
      onSubmit={(timeOfDay) => mutation.mutate({ stayId, requestedTime: combineDateAndTime(checkInAt, timeOfDay) })}
    />
  );
}

interface RecordRequestSheetProps {
  /** Null closes the sheet. */
  stay: RequestingStay | null;
  onClose: () => void;
  /** Defaults to `onClose`. */
  onRecorded?: () => void;
}

/** Records a request that the guest made by phone or in person, or changes the time of the stay's pending one. */
export function RecordRequestSheet({ stay, onClose, onRecorded = onClose }: RecordRequestSheetProps): ReactElement {
  const title = stay?.pendingEarlyRequestTime ? "Change the request" : "Record a request";
  return (
    <SheetFrame isOpen={stay !== null} onClose={onClose} title={title}>
      {stay && <RecordRequestForm stay={stay} onRecorded={onRecorded} />}
    </SheetFrame>
  );
}
