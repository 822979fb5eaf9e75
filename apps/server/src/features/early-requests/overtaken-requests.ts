import type { OperationCause, SystemDeclineCause } from "@innlatch/contracts";
import type { Transaction } from "../../database/database";
import { publishEntityChange } from "../../events/property-events";
import { createSystemActor } from "../auth/actor";
import { recordOperation } from "../operations/record-operation";
import type { PropertyRow } from "../properties/property-repository";
import type { StayRow } from "../stays/stay-repository";
import { findPendingEarlyRequestRow, saveEarlyRequestDecision, type EarlyRequestRow } from "./early-request-repository";
import { isOnArrivalDay } from "./request-times";

const OPERATION_CAUSES: Record<SystemDeclineCause, OperationCause> = {
  check_in: "check_in",
  cancellation: "cancellation",
  arrival_day_change: "stay_change",
  earlier_check_in: "stay_change",
};

async function declineAsSystem(
  transaction: Transaction,
  stay: StayRow,
  request: EarlyRequestRow,
  cause: SystemDeclineCause,
): Promise<void> {
  await saveEarlyRequestDecision(transaction, request.id, { status: "declined", systemDeclineCause: cause });
  await recordOperation(transaction, createSystemActor(stay.propertyId), {
    action: "early_decline",
    params: { cause: OPERATION_CAUSES[cause], startsAt: request.requestedTime.toISOString() },
    stayId: stay.id,
    spaceId: stay.roomId,
  });
  await publishEntityChange(transaction, stay.propertyId, ["early_requests"]);
}

/** Declines the stay's pending request, if it has one, as the system and without a message. */
export async function declineOvertakenEarlyRequest(
  transaction: Transaction,
  stay: StayRow,
  cause: "check_in" | "cancellation",
): Promise<void> {
  const request = await findPendingEarlyRequestRow(transaction, stay.id);
  if (request !== undefined) {
    await declineAsSystem(transaction, stay, request, cause);
  }
}

/** Declines the pending request, as the system and without a message, if `changedStay.checkInAt` overtakes it. */
export async function reconcileEarlyRequest(
  transaction: Transaction,
  property: PropertyRow,
  changedStay: StayRow,
): Promise<void> {
  const request = await findPendingEarlyRequestRow(transaction, changedStay.id);
  if (request === undefined) {
    return;
  }
  if (!isOnArrivalDay(property, changedStay, request.requestedTime)) {
    await declineAsSystem(transaction, changedStay, request, "arrival_day_change");
  } else if (changedStay.checkInAt <= request.requestedTime) {
    await declineAsSystem(transaction, changedStay, request, "earlier_check_in");
  }
}
