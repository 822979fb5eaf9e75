import type { Grant, GrantListQuery, LockSyncStatus, Page, UpdateGrantsBody } from "@innlatch/contracts";
import { minBy } from "es-toolkit";
import type { Database, Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { NotFoundError, ValidationError } from "../../http/errors";
import { createOffsetPage } from "../../http/pagination";
import { formatOptionalInstant } from "../../time/hotel-time";
import type { Member } from "../auth/actor";
import { listDeviceRowsById, type DeviceRow } from "../devices/device-repository";
import { syncRoomKeycodes } from "../lock-sync/lock-sync-service";
import { recordOperations } from "../operations/record-operation";
import type { PropertyRow } from "../properties/property-repository";
import { getStayRow, type StayRow } from "../stays/stay-repository";
import { assertStayStatus } from "../stays/stay-validation";
import { getLastUsedTimes, upsertGrants } from "./grant-repository";
import type { LockKeycodeRow } from "./lock-keycode-repository";
import { listStayDeviceAccess, type StayDeviceAccess } from "./stay-access";

const SYNC_STATUSES_BY_URGENCY: LockSyncStatus[] = [
  "failed",
  "removing",
  "pending",
  "suspended",
  "confirmed",
  "scheduled",
];

/** A removal describes the door only when none of the stay's keycodes is meant to open it. */
function findMostUrgentKeycode({ keycodeIds, lockKeycodes }: StayDeviceAccess): LockKeycodeRow | undefined {
  const candidates = lockKeycodes.filter(({ keycodeId, status }) =>
    keycodeIds.length === 0 ? status === "removing" : keycodeIds.includes(keycodeId),
  );
  return minBy(candidates, ({ status }) => SYNC_STATUSES_BY_URGENCY.indexOf(status));
}

async function listStayGrants(database: Database, property: PropertyRow, stayId: string): Promise<Grant[]> {
  const stay = await getStayRow(database, property.id, stayId);
  const [accessList, lastUsedTimes] = await Promise.all([
    listStayDeviceAccess(database, stay),
    getLastUsedTimes(database, stay),
  ]);
  return accessList.map((access) => {
    const { device, grant } = access;
    const lockKeycode = findMostUrgentKeycode(access);
    return {
      id: grant?.id ?? null,
      stayId,
      deviceId: device.id,
      deviceName: device.name,
      deviceType: device.type,
      isDeviceOnline: device.online,
      spaceId: device.spaceId,
      spaceName: device.spaceName,
      spaceKind: device.spaceKind,
      allowed: access.allowed,
      grantAllowed: grant?.allowed ?? null,
      updatedBy: grant?.updatedBy ?? null,
      updatedByName: grant?.updatedByName ?? null,
      updatedAt: formatOptionalInstant(grant?.updatedAt ?? null, property.timeZone),
      lastUsedAt: formatOptionalInstant(lastUsedTimes.get(device.id) ?? null, property.timeZone),
      lockSyncStatus: lockKeycode?.status ?? null,
      lockSyncError: lockKeycode?.error ?? null,
    };
  });
}

export async function listGrants(
  database: Database,
  property: PropertyRow,
  query: GrantListQuery,
): Promise<Page<Grant>> {
  return createOffsetPage(await listStayGrants(database, property, query.stayId), query);
}

async function getGrantableDevices(transaction: Transaction, stay: StayRow, deviceIds: string[]): Promise<DeviceRow[]> {
  const devices = await listDeviceRowsById(transaction, stay.propertyId, deviceIds);
  const missingDeviceId = deviceIds.find((deviceId) => !devices.some((device) => device.id === deviceId));
  if (missingDeviceId !== undefined) {
    throw new NotFoundError("Device", missingDeviceId);
  }
  const otherRoomDevice = devices.find((device) => device.spaceKind === "room" && device.spaceId !== stay.roomId);
  if (otherRoomDevice !== undefined) {
    throw new ValidationError(
      `Device ${otherRoomDevice.id} is in room ${otherRoomDevice.spaceId}; expected room ${stay.roomId} or a common area`,
      { deviceIds: "A guest can't be given a device in another room." },
    );
  }
  return devices;
}

/** Returns the resulting grants of `deviceIds`. */
export async function updateGrants(
  database: Database,
  member: Member,
  { stayId, deviceIds, allowed }: UpdateGrantsBody,
): Promise<Page<Grant>> {
  await runPropertyTransaction(database, member.propertyId, async (transaction) => {
    const stay = await getStayRow(transaction, member.propertyId, stayId);
    assertStayStatus(stay, ["booked", "in_house"]);
    const devices = await getGrantableDevices(transaction, stay, deviceIds);

    const changedDeviceIds = await upsertGrants(
      transaction,
      deviceIds.map((deviceId) => ({ stayId, deviceId, allowed, updatedBy: member.id })),
    );
    const action = allowed ? "access_allow" : "access_deny";
    const changedDevices = devices.filter((device) => changedDeviceIds.has(device.id));
    await recordOperations(
      transaction,
      member,
      changedDevices.map((device) => ({ action, stayId, deviceId: device.id, spaceId: device.spaceId })),
    );
    await syncRoomKeycodes(transaction, member, [stay.roomId], "grant");
    await publishEntityChange(transaction, member.propertyId, ["grants"]);
  });

  const grants = await listStayGrants(database, member.property, stayId);
  return { items: grants.filter((grant) => deviceIds.includes(grant.deviceId)), nextCursor: null };
}
