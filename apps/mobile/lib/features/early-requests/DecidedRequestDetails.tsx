import type { EarlyRequest } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { openIssueKeycode } from "@/lib/features/keycodes/keycode-navigation";
import { useProperty } from "@/lib/session";
import { useHotelNow } from "@/lib/time";
import { Button, Text } from "@/lib/ui";
import { isKeycodeMissing, listDecisionChecks } from "./decision-outcomes";
import { formatDeclineReason } from "./request-text";
import { RequestCheckList } from "./RequestCheckList";

export function DecidedRequestDetails({ request }: { request: EarlyRequest }): ReactElement {
  const now = useHotelNow();
  const { isGatewayConnected } = useProperty();
  const declineReason = formatDeclineReason(request);

  return (
    <>
      {declineReason !== null && <Text variant="label">{declineReason}</Text>}
      <RequestCheckList checks={listDecisionChecks(request, { now, isGatewayConnected })} />
      {request.status === "approved" && isKeycodeMissing(request) && (
        <Button
          variant="tonal"
          size="compact"
          icon="key"
          label="Issue keycode"
          accessibleName={`Issue keycode for ${request.stay.guestName}`}
          isWrite
          onPress={() => openIssueKeycode(request.stayId)}
        />
      )}
    </>
  );
}
