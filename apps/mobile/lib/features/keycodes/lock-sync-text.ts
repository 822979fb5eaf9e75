import type { Keycode, LockSync, LockSyncError, LockSyncStatus } from "@innlatch/contracts";
import { formatDeviceName } from "@innlatch/domain";
import type { Tone } from "@/lib/theme";
import { countCalendarDays, formatShortDateTime } from "@/lib/time";
import type { IconName } from "@/lib/ui";
import { hasKeycodeStarted, isKeycodeActive, mayHoldCode } from "./keycode-state";

export interface SyncContext {
  keycode: Keycode;
  isGatewayConnected: boolean;
  now: string;
}

interface SyncAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

export interface LockSyncDescription extends SyncAppearance {
  deviceId: string;
  lockName: string;
  status: LockSyncStatus;
  /** The cause or consequence of the status, in lower case. */
  detail: string;
}

const SYNC_APPEARANCES: Record<LockSyncStatus, SyncAppearance> = {
  scheduled: { label: "Scheduled", tone: "primary", icon: "time" },
  pending: { label: "Pending sync", tone: "warning", icon: "sync-circle" },
  confirmed: { label: "Confirmed", tone: "success", icon: "checkmark-circle" },
  suspended: { label: "On hold", tone: "warning", icon: "pause-circle" },
  removing: { label: "Removing", tone: "warning", icon: "sync-circle" },
  removed: { label: "Removed", tone: "neutral", icon: "remove-circle-outline" },
  failed: { label: "Failed", tone: "danger", icon: "alert-circle" },
};

export const SYNC_ERROR_TEXTS: Record<LockSyncError, string> = {
  no_free_slot: "lock is full",
  refused: "lock refused it",
  code_missing: "resend the keycode",
  slot_unknown: "delete it at the lock",
};

export function formatLockName(lockSync: LockSync): string {
  return formatDeviceName({ ...lockSync, name: lockSync.deviceName });
}

function findDelayCause({ isDeviceOnline, error }: LockSync, { isGatewayConnected }: SyncContext): string | undefined {
  if (!isGatewayConnected) {
    return "gateway is offline";
  }
  if (!isDeviceOnline) {
    return "lock is offline";
  }
  return error === null ? undefined : SYNC_ERROR_TEXTS[error];
}

function formatScheduledStart({ keycode, now }: SyncContext): string {
  if (hasKeycodeStarted(keycode, now)) {
    return "due now, not confirmed yet";
  }
  const start = formatShortDateTime(keycode.validFrom, now);
  return countCalendarDays(now, keycode.validFrom) === 0 ? `starts today ${start}` : `starts ${start}`;
}

function formatSyncDetail(lockSync: LockSync, context: SyncContext): string {
  const delayCause = findDelayCause(lockSync, context);
  switch (lockSync.status) {
    case "scheduled":
      return formatScheduledStart(context);
    case "pending":
      return delayCause ?? "waiting for the lock";
    case "confirmed":
      return "opens now";
    case "suspended":
      return "room is still occupied";
    case "removing":
      return delayCause === undefined ? "may still open" : `may still open, ${delayCause}`;
    case "removed":
      return "no longer opens";
    case "failed":
      return SYNC_ERROR_TEXTS[lockSync.error ?? "refused"];
  }
}

export function describeLockSyncs(context: SyncContext): LockSyncDescription[] {
  const { keycode, now } = context;
  return keycode.lockSyncs.map((lockSync) => {
    // A cached keycode can pass its validTo while its locks still read as confirmed.
    const status = !isKeycodeActive(keycode, now) && mayHoldCode(lockSync) ? "removing" : lockSync.status;
    return {
      ...SYNC_APPEARANCES[status],
      deviceId: lockSync.deviceId,
      lockName: formatLockName(lockSync),
      status,
      detail: formatSyncDetail({ ...lockSync, status }, context),
    };
  });
}

/** "Room 203 door · opens now" or "Gym door · pending sync, lock is offline" */
export function formatLockSyncLine({ lockName, status, label, detail }: LockSyncDescription): string {
  const isDetailCause = status === "pending" || status === "suspended" || status === "failed";
  return `${lockName} · ${isDetailCause ? `${label.toLowerCase()}, ${detail}` : detail}`;
}
