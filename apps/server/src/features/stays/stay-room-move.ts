import type { Transaction } from "../../database/database";
import type { Member } from "../auth/actor";
import { deleteRoomGrants } from "../grants/grant-repository";
import { listActiveKeycodeRows, updateKeycodeRows } from "../keycodes/keycode-repository";
import { assertNoOverlap, assertRoomUnoccupied } from "./room-occupancy";
import { getStayRow, updateStayRow, type StayRow } from "./stay-repository";
import { validateRoomId } from "./stay-validation";

export type StayDates = Pick<StayRow, "checkInAt" | "checkOutAt">;

/**
 * Moves an open stay and its active keycodes to another room, and drops the grants of the previous room. `dates` are
 * stored with the room, since each may be free only with the other. The caller records the Operation and syncs both rooms.
 */
export async function moveStayToRoom(
  transaction: Transaction,
  member: Member,
  stay: StayRow,
  roomId: string,
  dates: StayDates = stay,
): Promise<StayRow> {
  const { checkInAt, checkOutAt } = dates;
  const isInHouse = stay.status === "in_house";
  const roomChangedAt = isInHouse ? new Date() : null;
  await validateRoomId(transaction, member.propertyId, roomId);
  if (isInHouse) {
    await assertRoomUnoccupied(transaction, member.property, roomId);
  }
  await assertNoOverlap(transaction, member.property, {
    roomId,
    startsAt: roomChangedAt ?? checkInAt,
    endsAt: checkOutAt,
    excludedStayId: stay.id,
  });

  await updateStayRow(transaction, stay.id, { roomId, roomChangedAt, checkInAt, checkOutAt });
  for (const keycode of await listActiveKeycodeRows(transaction, stay)) {
    const spaceIds = keycode.spaceIds.map((spaceId) => (spaceId === stay.roomId ? roomId : spaceId));
    await updateKeycodeRows(transaction, member.propertyId, [keycode.id], { spaceIds });
  }
  await deleteRoomGrants(transaction, stay);
  return getStayRow(transaction, member.propertyId, stay.id);
}
