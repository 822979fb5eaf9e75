import type { LockSyncStatus } from "@innlatch/contracts";
import type { Pill } from "@/lib/ui";

/** Summarizes a guest's keycodes on one lock. A guest loses access only when every keycode is being removed. */
export function findGuestSyncPill(statuses: readonly LockSyncStatus[]): Pill | undefined {
  if (statuses.includes("failed")) {
    return { label: "Not on lock", tone: "danger" };
  }
  if (statuses.includes("pending")) {
    return { label: "Pending sync", tone: "warning" };
  }
  const isLosingAccess = statuses.length > 0 && statuses.every((status) => status === "removing");
  return isLosingAccess ? { label: "Removing", tone: "warning" } : undefined;
}
