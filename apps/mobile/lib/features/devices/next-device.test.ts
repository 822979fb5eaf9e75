import { suggestNextDevice } from "./next-device";

const SPACES = [
  { id: "room-101", name: "101", lockCount: 1 },
  { id: "room-102", name: "102", lockCount: 1 },
  { id: "room-103", name: "103", lockCount: 0 },
  { id: "gym", name: "Gym", lockCount: 0 },
];
const LOCK = { gatewayDeviceId: "lock-101", type: "lock", spaceId: "room-101", spaceName: "101" } as const;

describe("suggestNextDevice", () => {
  it("skips rooms that have a lock when a lock was added", () => {
    expect(suggestNextDevice(LOCK, SPACES).spaceId).toBe("room-103");
  });

  it("returns the following room for another device type", () => {
    expect(suggestNextDevice({ ...LOCK, type: "light" }, SPACES).spaceId).toBe("room-102");
  });

  it.each([
    ["lock-101", "lock-103"],
    ["floor1/101:0", "floor1/103:0"],
    ["zwave-12", ""],
    ["lock-1015", ""],
    ["101-101", ""],
  ])("derives from the id %j the id %j", (gatewayDeviceId, expectedId) => {
    expect(suggestNextDevice({ ...LOCK, gatewayDeviceId }, SPACES).gatewayDeviceId).toBe(expectedId);
  });

  it("derives no id for a space whose name is not a number", () => {
    const lock = { ...LOCK, gatewayDeviceId: "lock-103", spaceId: "room-103", spaceName: "103" };

    expect(suggestNextDevice(lock, SPACES)).toEqual({ spaceId: "gym", gatewayDeviceId: "" });
  });

  it("returns empty values after the last space", () => {
    const lock = { ...LOCK, spaceId: "gym", spaceName: "Gym" };

    expect(suggestNextDevice(lock, SPACES)).toEqual({ spaceId: "", gatewayDeviceId: "" });
  });
});
