import type { CreateDeviceBody, Device, UpdateDeviceBody } from "@innlatch/contracts";
import { DEFAULT_DEVICE_NAMES, listCompatibleDeviceTypes, type DeviceType } from "@innlatch/domain";
import type { Database, Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { ValidationError } from "../../http/errors";
import type { Member } from "../auth/actor";
import { findGatewayByProperty } from "../gateways/gateway-repository";
import { isGatewayConnected } from "../gateways/gateway-status";
import { deleteDeviceGrants } from "../grants/grant-repository";
import { listPendingLockOperationIds, reassignLockSyncs } from "../lock-sync/lock-sync-repository";
import { syncPropertyKeycodes } from "../lock-sync/lock-sync-service";
import { finishOperations, recordOperation, recordOperations } from "../operations/record-operation";
import { getSpaceRow } from "../spaces/space-repository";
import { listDeviceReportRows } from "./device-report-repository";
import { getDeviceRow, insertDevice, updateDeviceRows } from "./device-repository";
import { getDevice } from "./device-service";

function resolveDeviceName(type: DeviceType, name = ""): string {
  return name === "" ? DEFAULT_DEVICE_NAMES[type] : name;
}

/** An id that the gateway has not reported is accepted with any type. */
async function validateDeviceType(database: Database, propertyId: string, body: CreateDeviceBody): Promise<void> {
  const [report] = await listDeviceReportRows(database, propertyId, [body.gatewayDeviceId]);
  if (report !== undefined && !listCompatibleDeviceTypes(report.type).includes(body.type)) {
    throw new ValidationError(`type is ${body.type}, but the gateway reports gatewayDeviceId as ${report.type}`, {
      type: "The gateway reports another type of device under this ID.",
    });
  }
}

async function propagateDeviceChange(transaction: Transaction, member: Member, affectsLock: boolean): Promise<void> {
  if (affectsLock) {
    await syncPropertyKeycodes(transaction, member, "device_change");
  }
  await publishEntityChange(transaction, member.propertyId, ["devices", "spaces", "grants", "keycodes"]);
}

export function createDevice(database: Database, member: Member, body: CreateDeviceBody): Promise<Device> {
  const { propertyId } = member;
  return runPropertyTransaction(database, propertyId, async (transaction) => {
    const space = await getSpaceRow(transaction, propertyId, body.spaceId);
    const { id } = await insertDevice(transaction, {
      ...body,
      propertyId,
      name: resolveDeviceName(body.type, body.name),
    });
    // After the insert, so that an id that is already assigned gets 409 device_id_in_use whatever its type.
    await validateDeviceType(transaction, propertyId, body);
    await recordOperation(transaction, member, { action: "device_create", deviceId: id, spaceId: space.id });
    await reassignLockSyncs(transaction, propertyId, body.gatewayDeviceId, id);
    await propagateDeviceChange(transaction, member, body.type === "lock");
    return getDevice(transaction, member.property, id);
  });
}

export function updateDevice(
  database: Database,
  member: Member,
  deviceId: string,
  body: UpdateDeviceBody,
): Promise<Device> {
  return runPropertyTransaction(database, member.propertyId, async (transaction) => {
    const device = await getDeviceRow(transaction, member.propertyId, deviceId);
    const space = await getSpaceRow(transaction, member.propertyId, body.spaceId ?? device.spaceId);
    const values = { name: resolveDeviceName(device.type, body.name ?? device.name), spaceId: space.id };
    const changedFields = (["name", "spaceId"] as const).filter((field) => values[field] !== device[field]);
    const isMove = changedFields.includes("spaceId");

    if (changedFields.length > 0) {
      await updateDeviceRows(transaction, [deviceId], values);
      await recordOperation(transaction, member, {
        action: "device_update",
        params: { changedFields, previousSpaceId: isMove ? device.spaceId : undefined },
        deviceId,
        spaceId: space.id,
      });
      // A grant was a decision about the previous space.
      await deleteDeviceGrants(transaction, isMove ? [deviceId] : []);
      await propagateDeviceChange(transaction, member, isMove && device.type === "lock");
    }
    return getDevice(transaction, member.property, deviceId);
  });
}

/** Soft-deletes the devices. The gateway clears a deleted lock's slots as soon as it can reach it. */
export async function removeDevices(
  transaction: Transaction,
  member: Member,
  devices: readonly Pick<Device, "id" | "spaceId" | "type" | "online">[],
): Promise<void> {
  const deviceIds = devices.map((device) => device.id);
  await updateDeviceRows(transaction, deviceIds, { deletedAt: new Date() });
  await deleteDeviceGrants(transaction, deviceIds);
  await recordOperations(
    transaction,
    member,
    devices.map(({ id, spaceId }) => ({ action: "device_delete", deviceId: id, spaceId })),
  );
  // The gateway does not report again on a change that the lock has already refused or left unanswered.
  const unconfirmedOperationIds = await listPendingLockOperationIds(transaction, deviceIds);
  const hasLock = devices.some((device) => device.type === "lock");
  await propagateDeviceChange(transaction, member, hasLock);

  const gateway = await findGatewayByProperty(transaction, member.propertyId);
  const unreachableIds = devices
    .filter((device) => !device.online || !isGatewayConnected(gateway))
    .map((device) => device.id);
  const operationIds = await listPendingLockOperationIds(transaction, unreachableIds);
  await finishOperations(
    transaction,
    member.propertyId,
    [...unconfirmedOperationIds, ...operationIds],
    "device_deleted",
  );
}

export function deleteDevice(database: Database, member: Member, deviceId: string): Promise<Device> {
  return runPropertyTransaction(database, member.propertyId, async (transaction) => {
    const device = await getDevice(transaction, member.property, deviceId);
    await removeDevices(transaction, member, [device]);
    return device;
  });
}
