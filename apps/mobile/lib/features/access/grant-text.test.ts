import type { Grant } from "@innlatch/contracts";
import { describeGrants, type GrantContext } from "./grant-text";

const IN_HOUSE: GrantContext = {
  property: { isGatewayConnected: true, guestMinTemperatureC: 18, guestMaxTemperatureC: 25 },
  isBooked: false,
  now: "2027-06-11T09:41:00.000+01:00",
};
const BOOKED = { ...IN_HOUSE, isBooked: true };
const CHANGE = { updatedByName: "Maya Chen", updatedAt: "2027-06-11T08:15:00.000+01:00" };
const HEATER = { deviceName: "Heater", deviceType: "socket", lockSyncStatus: null } as const;

function createGrant(overrides: Partial<Grant> = {}): Grant {
  return {
    id: null,
    stayId: "stay",
    deviceId: "device",
    deviceName: "Door",
    deviceType: "lock",
    isDeviceOnline: true,
    spaceId: "space",
    spaceName: "Sauna",
    spaceKind: "common",
    allowed: true,
    grantAllowed: null,
    updatedBy: null,
    updatedByName: null,
    updatedAt: null,
    lastUsedAt: null,
    lockSyncStatus: "confirmed",
    lockSyncError: null,
    ...overrides,
  };
}

describe("describeGrants for one device", () => {
  it.each<[Partial<Grant>, string]>([
    [{}, "Opens with the keycode"],
    [{ lockSyncStatus: null }, "Needs a keycode"],
    [{ lockSyncStatus: null, allowed: false }, "No access"],
    [{ lockSyncStatus: null, allowed: false, ...CHANGE }, "Access off · Maya Chen, 08:15"],
    [HEATER, "Not used yet"],
    [{ ...HEATER, lastUsedAt: "2027-06-11T07:12:00.000+01:00" }, "Last used 07:12"],
    [{ lockSyncStatus: "pending" }, "Pending sync"],
    [{ lockSyncStatus: "pending", isDeviceOnline: false }, "Pending sync · lock is offline"],
    [{ lockSyncStatus: "failed", lockSyncError: "no_free_slot" }, "Code not added · lock is full"],
    [{ lockSyncStatus: null, deviceType: "thermostat" }, "Guest can set 18–25 °C"],
  ])("describes %j as %j", (overrides, expected) => {
    expect(describeGrants([createGrant(overrides)], IN_HOUSE).status).toBe(expected);
  });

  it.each<[Partial<Grant>, string]>([
    [{ lockSyncStatus: null, ...CHANGE }, "Applies from check-in"],
    [{ allowed: false, ...CHANGE }, "Off from check-in"],
  ])("describes %j on a booked stay as %j", (overrides, expected) => {
    expect(describeGrants([createGrant(overrides)], BOOKED).status).toBe(expected);
  });

  it("names a disconnected gateway as the cause of a pending sync", () => {
    const context = { ...IN_HOUSE, property: { ...IN_HOUSE.property, isGatewayConnected: false } };

    expect(describeGrants([createGrant({ lockSyncStatus: "pending" })], context).status).toContain(
      "gateway is offline",
    );
  });

  it("warns that a code that is being removed may still work", () => {
    const grant = createGrant({ allowed: false, lockSyncStatus: "removing" });

    expect(describeGrants([grant], IN_HOUSE)).toMatchObject({
      problemTone: "warning",
      details: ["The code may still open it"],
    });
  });

  it("lists the last change and the last use", () => {
    const grant = createGrant({ ...CHANGE, lastUsedAt: "2027-06-10T22:48:00.000+01:00" });

    expect(describeGrants([grant], IN_HOUSE).details).toEqual([
      "Set by Maya Chen, 08:15",
      "Last opened yesterday 22:48",
    ]);
  });
});

describe("describeGrants for an amenity", () => {
  it.each<[Partial<Grant>, boolean, string]>([
    [{}, true, "Door and heater"],
    [{}, false, "Door only"],
    [{ lockSyncStatus: null }, true, "Door and heater · needs a keycode"],
    [{ lockSyncStatus: "pending" }, true, "Pending sync"],
  ])("describes door %j with heater allowed %s as %j", (doorOverrides, allowed, expected) => {
    const grants = [createGrant(doorOverrides), createGrant({ ...HEATER, allowed })];

    expect(describeGrants(grants, IN_HOUSE).status).toBe(expected);
  });
});
