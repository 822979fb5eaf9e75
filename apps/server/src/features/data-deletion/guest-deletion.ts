import { ENTITY_NAMES } from "@innlatch/contracts";
import { hasStayEnded } from "@innlatch/domain";
import { partition } from "es-toolkit";
import type { Transaction } from "../../database/database";
import { publishEntityChange } from "../../events/property-events";
import { ConflictError } from "../../http/errors";
import type { Actor } from "../auth/actor";
import { recordOperation, recordOperations, type NewOperation } from "../operations/record-operation";
import { updateStayRow, type StayRow } from "../stays/stay-repository";
import { eraseStayRows, listSameGuestStayRows } from "./erasure-repository";

/** Flags the stay for an admin's confirmation. Changes nothing when it is already flagged or erased. */
export async function requestGuestDeletion(transaction: Transaction, actor: Actor, stay: StayRow): Promise<void> {
  if (stay.deletionRequestedAt !== null || stay.erasedAt !== null) {
    return;
  }
  await updateStayRow(transaction, stay.id, { deletionRequestedAt: new Date() });
  await recordOperation(transaction, actor, { action: "deletion_request", stayId: stay.id });
  await publishEntityChange(transaction, stay.propertyId, ["deletion_requests", "stays"]);
}

/** Changes nothing when the stay has no pending request. */
export async function cancelGuestDeletion(transaction: Transaction, actor: Actor, stay: StayRow): Promise<void> {
  if (stay.deletionRequestedAt === null || stay.erasedAt !== null) {
    return;
  }
  await updateStayRow(transaction, stay.id, { deletionRequestedAt: null });
  await recordOperation(transaction, actor, { action: "deletion_request_cancel", stayId: stay.id });
  await publishEntityChange(transaction, stay.propertyId, ["deletion_requests", "stays"]);
}

/** Erases the guest from each of their ended stays at the property, and flags those that have not ended. */
export async function eraseGuestData(transaction: Transaction, actor: Actor, stay: StayRow): Promise<void> {
  const guestStays = await listSameGuestStayRows(transaction, stay);
  const [endedStays, openStays] = partition(guestStays, ({ status }) => hasStayEnded(status));
  const stayIds = endedStays.map(({ id }) => id);
  await eraseStayRows(transaction, stayIds);
  const operations = stayIds.map((stayId): NewOperation => ({ action: "guest_erase", stayId }));
  await recordOperations(transaction, actor, operations);
  for (const openStay of openStays) {
    await requestGuestDeletion(transaction, actor, openStay);
  }
  // Nearly every cached response can contain the name.
  await publishEntityChange(transaction, stay.propertyId, [...ENTITY_NAMES]);
}

/** Changes nothing when the stay is already erased. */
export async function confirmGuestDeletion(transaction: Transaction, admin: Actor, stay: StayRow): Promise<void> {
  if (stay.erasedAt !== null) {
    return;
  }
  if (stay.deletionRequestedAt === null) {
    throw new ConflictError("invalid_status", `Stay ${stay.id} has no deletion request`);
  }
  if (!hasStayEnded(stay.status)) {
    throw new ConflictError(
      "invalid_status",
      `Stay ${stay.id} has status ${stay.status}; expected checked_out or cancelled`,
    );
  }
  await eraseGuestData(transaction, admin, stay);
}
