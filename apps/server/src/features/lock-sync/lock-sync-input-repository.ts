import type { SpaceKind, StayStatus } from "@innlatch/domain";
import { sql, type SqlBool } from "kysely";
import type { Transaction } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import { IS_ACTIVE_KEYCODE } from "../keycodes/keycode-repository";

/** A keycode in use, with the facts about its stay that decide which locks hold it. */
export interface SyncKeycode {
  id: string;
  spaceIds: string[];
  validFrom: Date;
  validTo: Date;
  isActive: boolean;
  revocationRequestedAt: Date | null;
  stayId: string;
  stayStatus: StayStatus;
  roomId: string;
  isRoomOccupiedByOtherStay: boolean;
}

export interface SyncLock {
  deviceId: string;
  gatewayDeviceId: string;
  spaceId: string;
  spaceKind: SpaceKind;
}

/** `roomIds` null selects the whole property. */
export function listSyncKeycodes(
  transaction: Transaction,
  propertyId: string,
  roomIds: readonly string[] | null,
): Promise<SyncKeycode[]> {
  const query = transaction
    .selectFrom("keycodes")
    .innerJoin("stays", "stays.id", "keycodes.stayId")
    .select([
      "keycodes.id",
      "keycodes.spaceIds",
      "keycodes.validFrom",
      "keycodes.validTo",
      IS_ACTIVE_KEYCODE.as("isActive"),
      "keycodes.revocationRequestedAt",
      "keycodes.stayId",
      "stays.status as stayStatus",
      "stays.roomId",
      sql<boolean>`EXISTS (
        SELECT FROM stays AS occupants
        WHERE occupants.room_id = stays.room_id AND occupants.status = 'in_house' AND occupants.id <> stays.id
      )`.as("isRoomOccupiedByOtherStay"),
    ])
    .where("keycodes.propertyId", "=", propertyId)
    .where(sql<SqlBool>`keycodes.is_in_use`)
    .orderBy("keycodes.issuedAt");
  return (roomIds === null ? query : query.where(isAnyOf("stays.roomId", roomIds))).execute();
}

/** The locks of `roomIds` and of every common area. */
export function listSyncLocks(
  transaction: Transaction,
  propertyId: string,
  roomIds: readonly string[],
): Promise<SyncLock[]> {
  return transaction
    .selectFrom("devices")
    .innerJoin("spaces", "spaces.id", "devices.spaceId")
    .select(["devices.id as deviceId", "devices.gatewayDeviceId", "devices.spaceId", "spaces.kind as spaceKind"])
    .where("spaces.propertyId", "=", propertyId)
    .where(sql<SqlBool>`(spaces.kind = 'common' OR ${isAnyOf("spaces.id", roomIds)})`)
    .where("devices.type", "=", "lock")
    .where("devices.deletedAt", "is", null)
    .execute();
}
