import type { CommandBody, Device, OperationError } from "@innlatch/contracts";
import { COMMAND_TIMEOUT_MS, RELOCK_DELAY_MS } from "@innlatch/domain";
import { DEVICE_TYPE_LABELS } from "./device-appearance";

export const RELOCK_NOTE = `Relocks ${RELOCK_DELAY_MS / 1000} seconds after you unlock`;

export function getCommandTexts({ action, params }: CommandBody): Record<"pending" | "done" | "failed", string> {
  switch (action) {
    case "lock":
      return { pending: "Locking…", done: "Done. The door was locked.", failed: "Couldn't lock." };
    case "unlock":
      return { pending: "Unlocking…", done: "Done. The door was unlocked.", failed: "Couldn't unlock." };
    case "turn_on":
      return { pending: "Turning on…", done: "Done. It was turned on.", failed: "Couldn't turn it on." };
    case "turn_off":
      return { pending: "Turning off…", done: "Done. It was turned off.", failed: "Couldn't turn it off." };
    case "set_temperature": {
      const temperature = `${params?.temperatureC ?? ""} °C`;
      return {
        pending: `Setting ${temperature}…`,
        done: `Done. It was set to ${temperature}.`,
        failed: `Couldn't set ${temperature}.`,
      };
    }
  }
}

export function formatFailureCause(device: Pick<Device, "type">, error: OperationError | null): string {
  const subject = `The ${DEVICE_TYPE_LABELS[device.type].toLowerCase()}`;
  switch (error) {
    case "timeout":
      return `${subject} didn't answer in ${COMMAND_TIMEOUT_MS / 1000} seconds.`;
    case "device_offline":
      return `${subject} is offline.`;
    case "gateway_offline":
      return "The hotel's gateway is offline.";
    case "unknown_device":
      return "The gateway doesn't know this device. Check its ID.";
    default:
      return `${subject} refused.`;
  }
}
