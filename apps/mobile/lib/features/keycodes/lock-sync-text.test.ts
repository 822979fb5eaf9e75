import type { Keycode, LockSync } from "@innlatch/contracts";
import { getKeycodeState } from "./keycode-state";
import { describeLockSyncs, formatLockSyncLine } from "./lock-sync-text";

const NOW = "2027-06-11T09:41:00.000+01:00";
const EARLIER = "2027-06-11T09:00:00.000+01:00";
const LATER = "2027-06-11T15:00:00.000+01:00";

function createKeycode(lockSync: Partial<LockSync>, overrides: Partial<Keycode> = {}): Keycode {
  const lock = { deviceId: "lock", deviceName: "Door", spaceId: "gym", spaceName: "Gym", isDeviceOnline: true };
  return {
    id: "keycode",
    stayId: "stay",
    spaceIds: ["gym"],
    last2: "47",
    validFrom: "2027-06-10T15:00:00.000+01:00",
    validTo: "2027-06-13T11:00:00.000+01:00",
    status: "active",
    revocationRequestedAt: null,
    channels: [],
    issuedBy: "member",
    issuedByName: "Maya Chen",
    issuedAt: EARLIER,
    lockSyncs: [{ ...lock, spaceKind: "common", status: "confirmed", error: null, ...lockSync }],
    ...overrides,
  };
}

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
    expect(formatLines(createKeycode(lockSync))).toEqual([`Gym door · ${expected}`]);
  });

  it("gives the start time of a scheduled code", () => {
    expect(formatLines(createKeycode({ status: "scheduled" }, { validFrom: LATER }))).toEqual([
      "Gym door · starts today 15:00",
    ]);
  });

  it("names an offline gateway as the cause of a pending sync", () => {
    expect(formatLines(createKeycode({ status: "pending" }), false)).toEqual([
      "Gym door · pending sync, gateway is offline",
    ]);
  });

  it("treats a cached confirmation as unconfirmed removal after validTo", () => {
    expect(formatLines(createKeycode({}, { validTo: EARLIER }))).toEqual(["Gym door · may still open"]);
  });
});

describe("getKeycodeState", () => {
  it.each<[string, LockSync["status"], Partial<Keycode>]>([
    ["active", "scheduled", { validFrom: LATER }],
    ["revoking", "removing", { revocationRequestedAt: EARLIER }],
    ["revoked", "removed", { revocationRequestedAt: EARLIER, status: "revoked" }],
    ["expiring", "removing", { validTo: EARLIER, status: "expired" }],
    ["expired", "removed", { validTo: EARLIER, status: "expired" }],
  ])("returns %s while the lock is %s", (expected, status, overrides) => {
    expect(getKeycodeState(createKeycode({ status }, overrides), NOW)).toBe(expected);
  });
});
