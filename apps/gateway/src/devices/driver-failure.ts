import type { CommandError } from "@innlatch/contracts";
import { KEYCODE_LENGTH } from "@innlatch/domain";
import { DriverError } from "../drivers/device-driver";

const KEYCODE_PATTERN = new RegExp(`\\d{${KEYCODE_LENGTH},}`, "g");

export interface DriverFailure {
  error: CommandError;
  /** Safe to log. */
  reason: string;
}

/** An unexpected exception maps to `timeout`, because its effect on the device is equally unknown. */
export function describeDriverFailure(exception: unknown): DriverFailure {
  return {
    error: exception instanceof DriverError ? exception.code : "timeout",
    reason: String(exception).replace(KEYCODE_PATTERN, "[redacted]"),
  };
}
