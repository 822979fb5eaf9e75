import type { ApproveEarlyRequestBody, DecideEarlyRequestBody, EarlyRequest } from "@innlatch/contracts";
import type { Database, Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { ConflictError } from "../../http/errors";
import { parseInstant } from "../../time/hotel-time";
import type { Member } from "../auth/actor";
import { syncRoomKeycodes } from "../lock-sync/lock-sync-service";
import { queueStayMessages } from "../messages/message-service";
import { recordOperation } from "../operations/record-operation";
import type { PropertyRow } from "../properties/property-repository";
import { assertRoomUnoccupied } from "../stays/room-occupancy";
import { getStayRow, type StayRow } from "../stays/stay-repository";
import { moveStayToRoom } from "../stays/stay-room-move";
import { advanceArrival } from "../stays/stay-transitions";
import { getEarlyRequestRow, saveEarlyRequestDecision, type EarlyRequestRow } from "./early-request-repository";
import { getEarlyRequest } from "./early-request-service";
import { validateApprovedTime } from "./request-times";
import { getEarliestApprovalTime } from "./room-availability";
import { getRoomReadiness, type EarlyArrival, type ReadinessResult } from "./room-readiness";

function resolveApprovedTime(
  { timeZone }: PropertyRow,
  arrival: EarlyArrival & ReadinessResult,
  approvedTime: string | undefined,
): Date {
  if (approvedTime !== undefined) {
    return parseInstant(approvedTime, { timeZone, field: "approvedTime", edge: "start" });
  }
  // The preceding guest can leave after requestedTime, and the two stays must not overlap.
  const timeAfterCheckOut = arrival.readiness === "vacated" ? getEarliestApprovalTime(arrival) : null;
  return timeAfterCheckOut ?? arrival.requestedTime;
}

async function changeRoom(transaction: Transaction, member: Member, stay: StayRow, roomId: string): Promise<StayRow> {
  const movedStay = await moveStayToRoom(transaction, member, stay, roomId);
  await recordOperation(transaction, member, {
    action: "stay_change",
    params: { cause: "early_approval", changedFields: ["roomId"], previousSpaceId: stay.roomId },
    stayId: stay.id,
    spaceId: roomId,
  });
  return movedStay;
}

async function approveRequest(
  transaction: Transaction,
  member: Member,
  { id, stayId, requestedAt, requestedTime }: EarlyRequestRow,
  body: ApproveEarlyRequestBody,
): Promise<void> {
  const { property } = member;
  const bookedStay = await getStayRow(transaction, property.id, stayId);
  const { roomId = bookedStay.roomId } = body;
  const isRoomMove = roomId !== bookedStay.roomId;
  const stay = isRoomMove ? await changeRoom(transaction, member, bookedStay, roomId) : bookedStay;

  const arrival = { roomId, checkInAt: stay.checkInAt, requestedAt, requestedTime };
  const readinessResult = await getRoomReadiness(transaction, property, arrival);
  if (readinessResult.readiness === "occupied") {
    await assertRoomUnoccupied(transaction, property, roomId);
  }
  const approvedTime = resolveApprovedTime(property, { ...arrival, ...readinessResult }, body.approvedTime);
  validateApprovedTime(property, stay, { requestedTime, approvedTime });
  await advanceArrival(transaction, property, stay, approvedTime);

  await saveEarlyRequestDecision(transaction, id, {
    status: "approved",
    approvedTime,
    decidedBy: member.id,
    previousRoomId: isRoomMove ? bookedStay.roomId : null,
  });
  await recordOperation(transaction, member, {
    action: "early_approve",
    params: { startsAt: approvedTime.toISOString() },
    stayId,
    spaceId: roomId,
  });
  await syncRoomKeycodes(transaction, member, [bookedStay.roomId, roomId], "early_approval");
  await queueStayMessages(transaction, stay, { event: "early_approved", earlyRequestId: id });
  await publishEntityChange(transaction, property.id, ["early_requests", "stays", "keycodes", "grants"]);
}

async function declineRequest(
  transaction: Transaction,
  member: Member,
  { id, stayId, requestedTime }: EarlyRequestRow,
  reason: string,
): Promise<void> {
  const stay = await getStayRow(transaction, member.propertyId, stayId);
  await saveEarlyRequestDecision(transaction, id, { status: "declined", reason, decidedBy: member.id });
  await recordOperation(transaction, member, {
    action: "early_decline",
    params: { startsAt: requestedTime.toISOString() },
    stayId,
    spaceId: stay.roomId,
  });
  await queueStayMessages(transaction, stay, { event: "early_declined", earlyRequestId: id });
  await publishEntityChange(transaction, member.propertyId, ["early_requests"]);
}

export async function decideEarlyRequest(
  database: Database,
  member: Member,
  requestId: string,
  body: DecideEarlyRequestBody,
): Promise<EarlyRequest> {
  await runPropertyTransaction(database, member.propertyId, async (transaction) => {
    const request = await getEarlyRequestRow(transaction, member.propertyId, requestId);
    if (request.status !== "pending") {
      throw new ConflictError(
        "already_decided",
        `EarlyRequest ${requestId} has status ${request.status}; expected pending`,
      );
    }
    if (body.status === "approved") {
      await approveRequest(transaction, member, request, body);
    } else {
      await declineRequest(transaction, member, request, body.reason);
    }
  });
  return getEarlyRequest(database, member.property, requestId);
}
