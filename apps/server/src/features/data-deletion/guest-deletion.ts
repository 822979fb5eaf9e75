import type { Transaction } from "../../database/database";
import { publishEntityChange } from "../../events/property-events";
import type { Actor } from "../auth/actor";
import { recordOperation } from "../operations/record-operation";
import { updateStay, type StayRow } from "../stays/stay-repository";

/** Flags the stay for an admin's confirmation. Changes nothing when it is already flagged or erased. */
export async function requestGuestDeletion(transaction: Transaction, actor: Actor, stay: StayRow): Promise<void> {
  if (stay.deletionRequestedAt !== null || stay.erasedAt !== null) {
    return;
  }
  await updateStay(transaction, stay.id, { deletionRequestedAt: new Date() });
  await recordOperation(transaction, actor, { action: "deletion_request", stayId: stay.id });
  await publishEntityChange(transaction, stay.propertyId, ["deletion_requests", "stays"]);
}
