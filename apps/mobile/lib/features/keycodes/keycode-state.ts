import type { Keycode, LockSync } from "@innlatch/contracts";
import { formatShortDateTime, isBefore } from "@/lib/time";
import type { Pill } from "@/lib/ui";

/** `revoking` and `expiring` keycodes have ended, but a lock may still accept them. */
export type KeycodeState = "active" | "revoking" | "expiring" | "revoked" | "expired";

export const KEYCODE_STATE_PILLS: Record<KeycodeState, Pill> = {
  active: { label: "Active", tone: "success" },
  revoking: { label: "Revoking", tone: "warning" },
  expiring: { label: "Removing", tone: "warning" },
  revoked: { label: "Revoked", tone: "neutral" },
  expired: { label: "Expired", tone: "neutral" },
};

export function mayHoldCode({ status }: LockSync): boolean {
  return status !== "removed" && status !== "suspended";
}

export function hasKeycodeStarted({ validFrom }: Keycode, now: string): boolean {
  // `now` is the start of the current minute, so the comparison ignores seconds.
  return new Date(validFrom).setUTCSeconds(0, 0) <= Date.parse(now);
}

export function getKeycodeState(keycode: Keycode, now: string): KeycodeState {
  if (keycode.revocationRequestedAt !== null) {
    return keycode.status === "revoked" ? "revoked" : "revoking";
  }
  if (keycode.status === "active" && isBefore(now, keycode.validTo)) {
    return "active";
  }
  return keycode.lockSyncs.some(mayHoldCode) ? "expiring" : "expired";
}

export function isKeycodeActive(keycode: Keycode, now: string): boolean {
  return getKeycodeState(keycode, now) === "active";
}

/** Every lock has confirmed that it does not hold the code. */
export function isKeycodeRemoved(keycode: Keycode, now: string): boolean {
  const state = getKeycodeState(keycode, now);
  return state === "revoked" || state === "expired";
}

/** "Until Sun 11:00", "From 15:00 until Sun 11:00" or "Ended 11:00" */
export function formatKeycodeValidity(keycode: Keycode, now: string): string {
  const end = formatShortDateTime(keycode.revocationRequestedAt ?? keycode.validTo, now);
  switch (getKeycodeState(keycode, now)) {
    case "active":
      return hasKeycodeStarted(keycode, now)
        ? `Until ${end}`
        : `From ${formatShortDateTime(keycode.validFrom, now)} until ${end}`;
    case "revoking":
    case "expiring":
      return `Being removed since ${end}`;
    case "revoked":
    case "expired":
      return `Ended ${end}`;
  }
}
