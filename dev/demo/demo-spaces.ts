import type { CreateSpaceBody } from "@innlatch/contracts";
import type { DeviceType } from "@innlatch/domain";
import type { FakeDevicePatch, NewFakeDevice } from "../fake-gateway/fake-device";

type SpaceDefinition = CreateSpaceBody & { devices: [DeviceType, string][] };

const DOOR: [DeviceType, string] = ["lock", "Door"];

const ROOMS = [1, 2, 3].flatMap((floor) =>
  [1, 2, 3, 4, 5, 6, 7, 8].map((doorNumber): SpaceDefinition => ({
    name: `${floor}0${doorNumber}`,
    kind: "room",
    floor,
    capacity: doorNumber > 6 ? 4 : 2,
    devices: [
      DOOR,
      ["thermostat", "Thermostat"],
      ["light", "Ceiling light"],
      floor === 1 ? ["socket", "Socket"] : ["ac", "Air con"],
    ],
  })),
);

export const MAIN_ENTRANCE_NAME = "Main entrance";

export const SPACE_DEFINITIONS: SpaceDefinition[] = [
  ...ROOMS,
  { name: MAIN_ENTRANCE_NAME, kind: "common", floor: 0, capacity: 60, isDefaultKeycodeSpace: true, devices: [DOOR] },
  { name: "Gym", kind: "common", floor: 1, capacity: 10, devices: [DOOR, ["light", "Lights"], ["ac", "Air con"]] },
  { name: "Pool", kind: "common", floor: -1, capacity: 20, devices: [DOOR, ["light", "Lights"]] },
  { name: "Sauna", kind: "common", floor: -1, capacity: 6, devices: [DOOR, ["socket", "Heater"]] },
  { name: "Bike store", kind: "common", floor: 0, capacity: 12, devices: [DOOR, ["socket", "Charger"]] },
];

/** By gateway device id. Other devices start healthy. */
export const HARDWARE_OVERRIDES: Record<string, FakeDevicePatch> = {
  "lock-main-entrance": { slotCount: 250 },
  "lock-108": { batteryPct: 15 },
  "lock-sauna": { batteryPct: 19 },
  "light-108": { rssiDbm: -79 },
  "thermostat-308": { rssiDbm: -82 },
  "light-pool": { rssiDbm: -77, state: { isOn: true } },
  "thermostat-203": { state: { temperatureC: 22 } },
  "light-102": { state: { isOn: true } },
  "light-203": { state: { isOn: true } },
  "light-gym": { state: { isOn: true } },
  "socket-103": { state: { isOn: true } },
  "ac-206": { state: { isOn: true } },
  "ac-305": { state: { isOn: true } },
  "ac-gym": { state: { isOn: true } },
  "socket-bike-store": { online: false },
};

/** Reported by every property's gateway, so that the set-up of a new property has locks to pick. */
export const SPARE_LOCKS: NewFakeDevice[] = [1, 2, 3].map((lockNumber) => ({
  gatewayDeviceId: `lock-spare-${lockNumber}`,
  type: "lock",
}));

/** Reported by the demo hotel's gateway, so that Add device has something to discover. */
export const UNASSIGNED_HARDWARE: NewFakeDevice[] = [
  { gatewayDeviceId: "lock-spare", type: "lock", batteryPct: 100 },
  { gatewayDeviceId: "socket-spare", type: "socket" },
];
