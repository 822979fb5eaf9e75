import type { Transaction } from "../../database/database";
import { publishEntityChange } from "../../events/property-events";
import { ValidationError } from "../../http/errors";
import type { Actor } from "../auth/actor";
import { recordOperation } from "../operations/record-operation";
import type { PropertyRow } from "../properties/property-repository";
import type { StayRow } from "../stays/stay-repository";
import { assertStayStatus } from "../stays/stay-validation";
import { findPendingEarlyRequestRow, upsertPendingEarlyRequest } from "./early-request-repository";
import { validateRequestedTime } from "./request-times";

/** Creates the stay's pending request, or changes its time. Returns the request's id. */
export async function submitEarlyRequest(
  transaction: Transaction,
  actor: Actor,
  property: PropertyRow,
  stay: StayRow,
  requestedTime: Date,
): Promise<string> {
  assertStayStatus(stay, ["booked"]);
  validateRequestedTime(property, stay, requestedTime);
  const now = new Date();
  // Staff may record a request late, so only a guest is limited to future times.
  if (actor.type === "guest" && requestedTime <= now) {
    throw new ValidationError(`requestedTime (${requestedTime.toISOString()}) is in the past`, {
      requestedTime: "That time has passed. Choose a later one.",
    });
  }

  const pendingRequest = await findPendingEarlyRequestRow(transaction, stay.id);
  if (pendingRequest?.requestedTime.getTime() === requestedTime.getTime()) {
    return pendingRequest.id;
  }
  const { id } = await upsertPendingEarlyRequest(transaction, {
    propertyId: property.id,
    stayId: stay.id,
    requestedAt: now,
    requestedTime,
    recordedBy: actor.type === "member" ? actor.id : null,
  });
  await recordOperation(transaction, actor, {
    action: "early_request",
    params: { startsAt: requestedTime.toISOString() },
    stayId: stay.id,
    spaceId: stay.roomId,
  });
  await publishEntityChange(transaction, property.id, ["early_requests"]);
  return id;
}
