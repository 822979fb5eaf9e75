import type { GatewayEventPayload } from "@innlatch/contracts/gateway";
import type { Transaction } from "../../database/database";
import { publishEntityChange } from "../../events/property-events";
import { createGuestActor, createSystemActor } from "../auth/actor";
import { findDeviceByGatewayId } from "../devices/device-repository";
import { findKeycodeRow } from "../keycodes/keycode-repository";
import { recordOperation } from "../operations/record-operation";
import { getStayRow } from "../stays/stay-repository";
import { checkInOnKeypadEntry } from "../stays/stay-transitions";

type TimedPayload<Type> = Extract<GatewayEventPayload, { type: Type }> & { occurredAt: Date };

export async function applyDoorEvent(
  transaction: Transaction,
  propertyId: string,
  { gatewayDeviceId, action, slotIndex, keycodeId, occurredAt }: TimedPayload<"door_event">,
): Promise<void> {
  const device = await findDeviceByGatewayId(transaction, propertyId, gatewayDeviceId, occurredAt);
  if (device === undefined) {
    return;
  }
  const operation = { action, deviceId: device.id, spaceId: device.spaceId, at: occurredAt };

  const keycode =
    action === "keypad_entry" && keycodeId !== null
      ? await findKeycodeRow(transaction, propertyId, keycodeId)
      : undefined;
  if (keycode === undefined) {
    await recordOperation(transaction, createSystemActor(propertyId), {
      ...operation,
      params: slotIndex === null ? {} : { slotIndex },
      error: action === "wrong_code" || action === "jam" ? "refused" : null,
    });
    return;
  }

  const stay = await getStayRow(transaction, propertyId, keycode.stayId);
  await recordOperation(transaction, createGuestActor(stay), { ...operation, stayId: stay.id, keycodeId: keycode.id });
  // The Access section shows when the guest last used each device.
  await publishEntityChange(transaction, propertyId, ["grants"]);
  // A revoked code that is still on the lock may be in a stranger's hands.
  if (keycode.revocationRequestedAt === null || occurredAt < keycode.revocationRequestedAt) {
    await checkInOnKeypadEntry(transaction, stay, operation);
  }
}

export async function applyAutomaticLock(
  transaction: Transaction,
  propertyId: string,
  { gatewayDeviceId, cause, error, occurredAt }: TimedPayload<"automatic_lock">,
): Promise<void> {
  const device = await findDeviceByGatewayId(transaction, propertyId, gatewayDeviceId, occurredAt);
  if (device !== undefined) {
    await recordOperation(transaction, createSystemActor(propertyId), {
      action: "lock",
      params: { cause },
      error,
      deviceId: device.id,
      spaceId: device.spaceId,
      at: occurredAt,
    });
  }
}
