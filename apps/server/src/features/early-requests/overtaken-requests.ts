import type { Transaction } from "../../database/database";
import { publishEntityChange } from "../../events/property-events";
import { createSystemActor } from "../auth/actor";
import { recordOperation } from "../operations/record-operation";
import type { StayRow } from "../stays/stay-repository";
import { declinePendingRequestRow } from "./early-request-repository";

/** Declines the stay's pending request, if it has one, as the system and without a message. */
export async function declineOvertakenEarlyRequest(
  transaction: Transaction,
  stay: StayRow,
  cause: "check_in" | "cancellation" | "stay_change",
): Promise<void> {
  const request = await declinePendingRequestRow(transaction, stay.id);
  if (request === undefined) {
    return;
  }
  await recordOperation(transaction, createSystemActor(stay.propertyId), {
    action: "early_decline",
    params: { cause, startsAt: request.requestedTime.toISOString() },
    stayId: stay.id,
    spaceId: stay.roomId,
  });
  await publishEntityChange(transaction, stay.propertyId, ["early_requests"]);
}
