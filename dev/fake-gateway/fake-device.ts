import { deviceReportSchema, type DeviceCommand, type DeviceReport } from "@innlatch/contracts/gateway";
import type { DeviceState } from "@innlatch/contracts";
import { HOUR_MS, type DeviceType } from "@innlatch/domain";
import { z } from "zod";

/** `slots` maps a slot index to its code. */
export const fakeDeviceSchema = deviceReportSchema.extend({ slots: z.record(z.string(), z.string()) });
export type FakeDevice = z.infer<typeof fakeDeviceSchema>;

/** `state` is merged into the current state. Every other field is replaced. */
export type FakeDevicePatch = Partial<Omit<FakeDevice, "gatewayDeviceId" | "type">>;
export type NewFakeDevice = Pick<FakeDevice, "gatewayDeviceId" | "type"> & FakeDevicePatch;

const DEFAULTS_BY_TYPE: Record<DeviceType, FakeDevicePatch> = {
  lock: { state: { isLocked: true, isJammed: false }, batteryPct: 90, slotCount: 30 },
  thermostat: { state: { temperatureC: 21, ambientTemperatureC: 20.5 } },
  light: { state: { isOn: false }, energyKwh: 0 },
  ac: { state: { isOn: false }, energyKwh: 0 },
  socket: { state: { isOn: false }, energyKwh: 0 },
};

const POWER_KW_BY_TYPE: Record<DeviceType, number> = { lock: 0, thermostat: 0, light: 0.04, ac: 0.9, socket: 0.12 };

export function createFakeDevice({ gatewayDeviceId, type, ...initialValues }: NewFakeDevice): FakeDevice {
  const device: FakeDevice = {
    gatewayDeviceId,
    type,
    online: true,
    state: {},
    batteryPct: null,
    rssiDbm: -55,
    energyKwh: null,
    slotCount: null,
    slots: {},
    ...DEFAULTS_BY_TYPE[type],
  };
  return applyDevicePatch(device, initialValues);
}

export function applyDevicePatch(device: FakeDevice, patch: FakeDevicePatch): FakeDevice {
  const definedFields = Object.fromEntries(Object.entries<unknown>(patch).filter(([, value]) => value !== undefined));
  return { ...device, ...definedFields, state: { ...device.state, ...patch.state } };
}

export function createDeviceReport({ slots, ...report }: FakeDevice): DeviceReport {
  return report;
}

export function getCommandedState(command: DeviceCommand): DeviceState {
  switch (command.action) {
    case "lock":
    case "unlock":
      return { isLocked: command.action === "lock" };
    case "turn_on":
    case "turn_off":
      return { isOn: command.action === "turn_on" };
    case "set_temperature":
      return { temperatureC: command.temperatureC };
  }
}

export function computeConsumptionKwh(device: FakeDevice, durationMs: number): number {
  return device.state.isOn ? (POWER_KW_BY_TYPE[device.type] * durationMs) / HOUR_MS : 0;
}
