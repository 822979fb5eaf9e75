import type { LockSync } from "@innlatch/contracts";
import { createKeycodeFixture } from "@/testing/keycode-fixtures";
import { createJuneInstant } from "@/testing/stay-fixtures";
import { findRoomAccessNotice, findRoomDoorNotice } from "./room-door-notice";

const NOW = createJuneInstant(11, "09:41");

function findMessage(lockSync: Partial<LockSync>, { isGatewayConnected = true, ...overrides } = {}) {
  const keycode = createKeycodeFixture({ spaceKind: "room", spaceName: "101", ...lockSync }, overrides);
  return findRoomDoorNotice({ keycode, isGatewayConnected, now: NOW })?.message;
}

describe("findRoomDoorNotice", () => {
  it.each<[string, Partial<LockSync>, boolean]>([
    ["the lock didn't accept it", { status: "failed", error: "no_free_slot" }, true],
    ["until the previous guest is checked out", { status: "suspended" }, true],
    ["until the gateway is back online", { status: "pending" }, false],
    ["until its lock is back online", { status: "pending", isDeviceOnline: false }, true],
    ["until its lock is back online", { status: "scheduled", isDeviceOnline: false }, true],
  ])("says %j for %j", (expected, lockSync, isGatewayConnected) => {
    expect(findMessage(lockSync, { isGatewayConnected })).toContain(expected);
  });

  it.each<[string, Partial<LockSync>, object]>([
    ["an offline lock that holds the code", { status: "confirmed", isDeviceOnline: false }, {}],
    ["a pending sync to an online lock", { status: "pending" }, {}],
    ["a failure in a common area", { status: "failed", spaceKind: "common" }, {}],
    ["an occupied room before validFrom", { status: "suspended" }, { validFrom: createJuneInstant(11, "15:00") }],
    [
      "an offline lock on the day before validFrom",
      { status: "scheduled", isDeviceOnline: false },
      { validFrom: createJuneInstant(12, "15:00") },
    ],
    ["an expired keycode", { status: "failed" }, { status: "expired" }],
  ])("returns undefined for %s", (_title, lockSync, overrides) => {
    expect(findMessage(lockSync, overrides)).toBeUndefined();
  });
});

describe("findRoomAccessNotice", () => {
  const stay = { roomId: "room-1", roomName: "101", status: "in_house" } as const;
  const keycode = { spaceIds: ["room-1", "gym"] };
  const deniedGrant = { spaceId: "room-1", deviceType: "lock", allowed: false } as const;
  const gymGrant = { spaceId: "gym", deviceType: "lock", allowed: true } as const;

  it("reports a denied room lock", () => {
    expect(findRoomAccessNotice(keycode, stay, [deniedGrant, gymGrant])?.message).toContain("switched off");
  });

  it("reports a room without a lock", () => {
    expect(findRoomAccessNotice(keycode, stay, [gymGrant])?.message).toContain("it has no lock");
  });

  it("returns undefined for an allowed room lock", () => {
    expect(findRoomAccessNotice(keycode, stay, [{ ...deniedGrant, allowed: true }])).toBeUndefined();
  });

  it("returns undefined for a denied room lock before check-in", () => {
    expect(findRoomAccessNotice(keycode, { ...stay, status: "booked" }, [deniedGrant])).toBeUndefined();
  });

  it("returns undefined for the grants of a previous room", () => {
    const previousGrant = { ...deniedGrant, spaceId: "room-0", spaceKind: "room" } as const;

    expect(findRoomAccessNotice(keycode, stay, [previousGrant])).toBeUndefined();
  });

  it("returns undefined when spaceIds omits the room", () => {
    expect(findRoomAccessNotice({ spaceIds: ["gym"] }, stay, [deniedGrant])).toBeUndefined();
  });
});
