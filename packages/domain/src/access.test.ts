import { describe, expect, it } from "vitest";
import { computeDeviceAccess } from "./access";
import type { StayStatus } from "./stays";

const DEVICES = {
  "room lock": { type: "lock", spaceId: "room", spaceKind: "room" },
  "listed common lock": { type: "lock", spaceId: "gym", spaceKind: "common" },
  "unlisted common lock": { type: "lock", spaceId: "sauna", spaceKind: "common" },
  "room light": { type: "light", spaceId: "room", spaceKind: "room" },
  "common light": { type: "light", spaceId: "gym", spaceKind: "common" },
  "other room's lock": { type: "lock", spaceId: "other-room", spaceKind: "room" },
  "other room's light": { type: "light", spaceId: "other-room", spaceKind: "room" },
} as const;
const GRANT_VALUES = [null, true, false];
const ACTIVE_KEYCODES = [
  { id: "room-code", spaceIds: ["room", "other-room"] },
  { id: "gym-code", spaceIds: ["gym"] },
];
const NO_ACCESS = { allowed: false, isOperable: false, keycodeIds: [] };

type DeviceName = keyof typeof DEVICES;
type AccessCase = [
  DeviceName,
  grantAllowed: boolean | null,
  allowed: boolean,
  isOperable: boolean,
  keycodeIds: string[],
];

const IN_HOUSE_CASES: AccessCase[] = [
  ["room lock", null, true, false, ["room-code"]],
  ["room lock", true, true, false, ["room-code"]],
  ["room lock", false, false, false, []],
  ["listed common lock", null, true, false, ["gym-code"]],
  ["listed common lock", true, true, false, ["room-code", "gym-code"]],
  ["listed common lock", false, false, false, []],
  ["unlisted common lock", null, false, false, []],
  ["unlisted common lock", true, true, false, ["room-code", "gym-code"]],
  ["unlisted common lock", false, false, false, []],
  ["room light", null, true, true, []],
  ["room light", true, true, true, []],
  ["room light", false, false, false, []],
  ["common light", null, false, false, []],
  ["common light", true, true, true, []],
  ["common light", false, false, false, []],
];

const BOOKED_CASES: AccessCase[] = [
  ["room lock", null, true, false, ["room-code"]],
  ["room lock", true, true, false, ["room-code"]],
  ["room lock", false, false, false, ["room-code"]],
  ["listed common lock", null, true, false, ["gym-code"]],
  ["listed common lock", true, true, false, ["gym-code"]],
  ["listed common lock", false, false, false, ["gym-code"]],
  ["unlisted common lock", null, false, false, []],
  ["unlisted common lock", true, true, false, []],
  ["unlisted common lock", false, false, false, []],
  ["room light", null, true, false, []],
  ["room light", true, true, false, []],
  ["room light", false, false, false, []],
  ["common light", null, false, false, []],
  ["common light", true, true, false, []],
  ["common light", false, false, false, []],
];

function computeAccess(status: StayStatus, device: (typeof DEVICES)[DeviceName], grantAllowed: boolean | null) {
  return computeDeviceAccess({
    stay: { status, roomId: "room" },
    device,
    grantAllowed,
    activeKeycodes: ACTIVE_KEYCODES,
  });
}

describe.each([
  ["in_house", IN_HOUSE_CASES],
  ["booked", BOOKED_CASES],
] as const)("computeDeviceAccess for status %s", (status, cases) => {
  it.each(cases)(
    "%s with grant %s returns allowed %s, isOperable %s, keycodeIds %j",
    (deviceName, grantAllowed, allowed, isOperable, keycodeIds) => {
      expect(computeAccess(status, DEVICES[deviceName], grantAllowed)).toEqual({ allowed, isOperable, keycodeIds });
    },
  );
});

describe.each(GRANT_VALUES)("computeDeviceAccess with grant %s", (grantAllowed) => {
  describe.each(["checked_out", "cancelled"] as const)("for status %s", (status) => {
    it.each(Object.entries(DEVICES))("returns no access to the %s", (_deviceName, device) => {
      expect(computeAccess(status, device, grantAllowed)).toEqual(NO_ACCESS);
    });
  });

  describe.each(["other room's lock", "other room's light"] as const)("for the %s", (deviceName) => {
    it.each(["booked", "in_house"] as const)("returns no access for status %s", (status) => {
      expect(computeAccess(status, DEVICES[deviceName], grantAllowed)).toEqual(NO_ACCESS);
    });
  });
});
