import { setTimeout as sleep } from "node:timers/promises";
import { idSchema, type OperationError } from "@innlatch/contracts";
import { COMMAND_ACTIONS, computeDeviceAccess, isActionSupported } from "@innlatch/domain";
import { z } from "zod";
import type { Database, Transaction } from "../../database/database";
import { hashToken } from "../../security/tokens";
import { createGuestActor } from "../auth/actor";
import { findCommandByIdempotencyKey, findCommandRow } from "../commands/command-repository";
import { startCommand } from "../commands/command-service";
import { listDeviceRowsById, type DeviceRow } from "../devices/device-repository";
import { listGrantRows } from "../grants/grant-repository";
import { recordOperation } from "../operations/record-operation";
import { runGuestTransaction, type Guest } from "./guest-authentication";

/** Most devices answer within this time, so the page after the redirect already has the result. */
const RESULT_WAIT_MS = 1500;
const RESULT_POLL_INTERVAL_MS = 30;

export const guestCommandSchema = z.object({
  /** Random for each rendering of the page, so that a double tap or a resubmitted form is one command. */
  formKey: z.string().min(1).max(100),
  deviceId: idSchema,
  action: z.enum(COMMAND_ACTIONS),
  temperatureC: z.coerce.number().optional(),
});
export type GuestCommand = z.infer<typeof guestCommandSchema>;

async function findRefusalCause(
  transaction: Transaction,
  { property, stay }: Guest,
  device: DeviceRow,
  { action, temperatureC = Number.NaN }: GuestCommand,
): Promise<OperationError | null> {
  const grants = await listGrantRows(transaction, [stay.id]);
  const grantAllowed = grants.find((grant) => grant.deviceId === device.id)?.allowed ?? null;
  const { isOperable } = computeDeviceAccess({ stay, device, grantAllowed, activeKeycodes: [] });
  if (!isOperable || !isActionSupported(device.type, action)) {
    return "access_denied";
  }
  const isInRange = temperatureC >= property.guestMinTemperatureC && temperatureC <= property.guestMaxTemperatureC;
  return action === "set_temperature" && !isInRange ? "out_of_range" : null;
}

async function startOrRefuseCommand(transaction: Transaction, guest: Guest, command: GuestCommand): Promise<string> {
  const { stay } = guest;
  const { formKey, deviceId, action, temperatureC } = command;
  const [device] = await listDeviceRowsById(transaction, stay.propertyId, [deviceId]);
  const error = device === undefined ? "access_denied" : await findRefusalCause(transaction, guest, device, command);

  // The key includes `error`, so a form that is resubmitted after access was withdrawn is refused and recorded.
  const idempotencyKeyHash = hashToken(JSON.stringify([stay.id, formKey, deviceId, action, temperatureC, error]));
  const original = await findCommandByIdempotencyKey(transaction, stay.propertyId, idempotencyKeyHash);
  if (original !== undefined) {
    return original.id;
  }

  const actor = createGuestActor(stay);
  const body = { action, params: { temperatureC } };
  if (device !== undefined && error === null) {
    return startCommand(transaction, actor, { deviceId: device.id, body, stayId: stay.id, idempotencyKeyHash });
  }
  return recordOperation(transaction, actor, {
    ...body,
    error,
    deviceId: device?.id,
    spaceId: device?.spaceId,
    stayId: stay.id,
    idempotencyKeyHash,
    expiresAt: new Date(),
  });
}

async function waitForCommandResult(database: Database, propertyId: string, operationId: string): Promise<void> {
  const deadlineMs = performance.now() + RESULT_WAIT_MS;
  while (performance.now() < deadlineMs) {
    const command = await findCommandRow(database, propertyId, operationId);
    if (command?.result !== "pending") {
      return;
    }
    await sleep(RESULT_POLL_INTERVAL_MS);
  }
}

/** Sends the command, or records it as failed when the guest may not send it. Returns the operation id. */
export async function sendGuestCommand(database: Database, token: string, command: GuestCommand): Promise<string> {
  const { propertyId, operationId } = await runGuestTransaction(database, token, async (transaction, guest) => ({
    propertyId: guest.property.id,
    operationId: await startOrRefuseCommand(transaction, guest, command),
  }));
  await waitForCommandResult(database, propertyId, operationId);
  return operationId;
}
