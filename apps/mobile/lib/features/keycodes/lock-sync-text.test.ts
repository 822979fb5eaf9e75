import type { Keycode, LockSync } from "@innlatch/contracts";
import { createKeycodeFixture } from "@/testing/keycode-fixtures";
import { createJuneInstant } from "@/testing/stay-fixtures";
import { describeLockSyncs, formatLockSyncLine } from "./lock-sync-text";

const NOW = createJuneInstant(11, "09:41");
const EARLIER = createJuneInstant(11, "09:00");
const LATER = createJuneInstant(11, "15:00");

function formatLines(keycode: Keycode, isGatewayConnected = true): string[] {
  return describeLockSyncs({ keycode, isGatewayConnected, now: NOW }).map(formatLockSyncLine);
}

describe("formatLockSyncLine", () => {
  it.each<[Partial<LockSync>, string]>([
    [{ status: "confirmed" }, "opens now"],
    [{ status: "pending", isDeviceOnline: false }, "pending sync, lock is offline"],
    [{ status: "scheduled" }, "due now, not confirmed yet"],
    [{ status: "suspended" }, "on hold, room is still occupied"],
    [{ status: "removing", error: "refused" }, "may still open, lock refused it"],
    [{ status: "removed" }, "no longer opens"],
    [{ status: "failed", error: "no_free_slot" }, "failed, lock is full"],
  ])("describes %j", (lockSync, expected) => {
    expect(formatLines(createKeycodeFixture(lockSync))).toEqual([`Gym door · ${expected}`]);
  });

  it("gives the start time of a scheduled code", () => {
    expect(formatLines(createKeycodeFixture({ status: "scheduled" }, { validFrom: LATER }))).toEqual([
      "Gym door · starts today 15:00",
    ]);
  });

  it("names an offline gateway as the cause of a pending sync", () => {
    expect(formatLines(createKeycodeFixture({ status: "pending" }), false)).toEqual([
      "Gym door · pending sync, gateway is offline",
    ]);
  });

  it("treats a cached confirmation as unconfirmed removal after validTo", () => {
    expect(formatLines(createKeycodeFixture({}, { validTo: EARLIER }))).toEqual(["Gym door · may still open"]);
  });
});
