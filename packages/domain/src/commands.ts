import type { DeviceType } from "./devices";

export const COMMAND_ACTIONS = ["lock", "unlock", "turn_on", "turn_off", "set_temperature"] as const;
export type CommandAction = (typeof COMMAND_ACTIONS)[number];

export const UNLOCK_REASONS = ["guest_locked_out", "housekeeping", "maintenance", "emergency"] as const;
export type UnlockReason = (typeof UNLOCK_REASONS)[number];

export const COMMAND_TIMEOUT_MS = 10_000;
/** Delay between a remote unlock of a room's door and the gateway's automatic lock. */
export const RELOCK_DELAY_MS = 30_000;
export const MIN_TEMPERATURE_C = 16;
export const MAX_TEMPERATURE_C = 30;

const ACTIONS_BY_DEVICE_TYPE: Record<DeviceType, readonly CommandAction[]> = {
  lock: ["lock", "unlock"],
  thermostat: ["set_temperature"],
  light: ["turn_on", "turn_off"],
  ac: ["turn_on", "turn_off"],
  socket: ["turn_on", "turn_off"],
};

export function isActionSupported(deviceType: DeviceType, action: CommandAction): boolean {
  return ACTIONS_BY_DEVICE_TYPE[deviceType].includes(action);
}
