import type { DoorEventAction } from "@innlatch/contracts";
import type { DoorEvent } from "../device-driver";
import type { NotificationArgs } from "./zwave-messages";

const ACCESS_CONTROL_NOTIFICATION_TYPE = 6;
const MAX_USER_ID = 0xffff;

/** Access Control events. Remote operations are absent because the gateway logs its own commands. */
const ACTIONS_BY_EVENT: Record<number, DoorEventAction> = {
  0x01: "manual_lock",
  0x02: "manual_unlock",
  0x05: "manual_lock", // Keypad lock operation
  0x06: "keypad_entry", // Keypad unlock operation
  0x13: "wrong_code", // Manually entered code exceeds the limit
  0x14: "wrong_code", // Unlock with an invalid user code
  0x22: "keypad_entry", // Unlock operation with user code
  0x24: "keypad_entry", // Credential unlock operation
  0x32: "wrong_code", // Invalid credential used
};

function parseUserId({ parameters }: NotificationArgs): number | null {
  // Z-Wave JS leaves the parameters of a credential operation as bytes. The first two are the user id.
  const { data = [] } = parameters;
  const credentialUserId = data.length >= 2 ? Buffer.from(data).readUInt16BE() : null;
  const userId = parameters.userId ?? parameters["user ID"] ?? credentialUserId;
  return userId !== null && userId <= MAX_USER_ID ? userId : null;
}

export function parseDoorEvent(gatewayDeviceId: string, notification: NotificationArgs): DoorEvent | null {
  if (notification.type !== ACCESS_CONTROL_NOTIFICATION_TYPE || notification.event === undefined) {
    return null;
  }
  const action = ACTIONS_BY_EVENT[notification.event];
  if (!action) {
    return null;
  }
  return { gatewayDeviceId, action, slotIndex: action === "keypad_entry" ? parseUserId(notification) : null };
}
