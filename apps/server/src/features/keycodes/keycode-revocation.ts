import type { Keycode, OperationCause } from "@innlatch/contracts";
import type { Database, Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import type { Member } from "../auth/actor";
import { syncRoomKeycodes } from "../lock-sync/lock-sync-service";
import { recordOperations, type NewOperation } from "../operations/record-operation";
import { getStayRow, type StayRow } from "../stays/stay-repository";
import { getKeycodeRow, listActiveKeycodeRows, updateKeycodeRows } from "./keycode-repository";
import { getKeycode } from "./keycode-service";

/** Starts the revocation of active keycodes. The caller then syncs the room, which removes them from the locks. */
export async function requestKeycodeRevocation(
  transaction: Transaction,
  member: Member,
  { stay, keycodeIds, cause }: { stay: StayRow; keycodeIds: string[]; cause: OperationCause },
): Promise<void> {
  await updateKeycodeRows(transaction, member.propertyId, keycodeIds, {
    revocationRequestedAt: new Date(),
    encryptedCode: null,
  });
  const operations = keycodeIds.map((keycodeId): NewOperation => ({
    action: "keycode_revoke",
    params: { cause },
    keycodeId,
    stayId: stay.id,
    spaceId: stay.roomId,
  }));
  await recordOperations(transaction, member, operations);
}

export async function revokeStayKeycodes(
  transaction: Transaction,
  member: Member,
  stay: StayRow,
  cause: OperationCause,
): Promise<void> {
  const activeKeycodes = await listActiveKeycodeRows(transaction, stay);
  await requestKeycodeRevocation(transaction, member, { stay, keycodeIds: activeKeycodes.map(({ id }) => id), cause });
}

/** Changes nothing when the keycode is no longer active. */
export function revokeKeycode(database: Database, member: Member, keycodeId: string): Promise<Keycode> {
  return runPropertyTransaction(database, member.propertyId, async (transaction) => {
    const keycode = await getKeycodeRow(transaction, member.propertyId, keycodeId);
    if (keycode.isActive) {
      const stay = await getStayRow(transaction, member.propertyId, keycode.stayId);
      await requestKeycodeRevocation(transaction, member, { stay, keycodeIds: [keycodeId], cause: "revocation" });
      await syncRoomKeycodes(transaction, member, [stay.roomId], "revocation");
      await publishEntityChange(transaction, member.propertyId, ["keycodes"]);
    }
    return getKeycode(transaction, member.property, keycodeId);
  });
}
